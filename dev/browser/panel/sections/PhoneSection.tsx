import { LANGUAGES } from '@halto/contract';
import type { ReactElement } from 'react';
import { updatePhone, usePhone } from '../../phone/store';
import { Choice, Section, Toggle } from '../parts';

const permissions = { undetermined: 'Not asked yet', denied: 'Denied', granted: 'Allowed' };
const schemes = { system: 'As this computer', light: 'Light', dark: 'Dark' };
const languages = Object.fromEntries(
  LANGUAGES.map(code => [code, new Intl.DisplayNames(code, { type: 'language' }).of(code) ?? code]),
);

export function PhoneSection(): ReactElement {
  const phone = usePhone();

  return (
    <Section title="Phone">
      <Toggle label="Offline" value={!phone.online} onChange={on => updatePhone({ online: !on })} />
      <Toggle
        label="No maps key"
        value={!phone.hasMapsKey}
        onChange={on => updatePhone({ hasMapsKey: !on })}
      />
      <Toggle
        label="Map tiles fail"
        value={phone.tilesFail}
        onChange={on => updatePhone({ tilesFail: on })}
      />
      <Toggle
        label="Speak aloud"
        value={phone.speaksAloud}
        onChange={on => updatePhone({ speaksAloud: on })}
      />
      <Toggle
        label="Decline permission prompts"
        value={!phone.allowsWhenAsked}
        onChange={on => updatePhone({ allowsWhenAsked: !on })}
      />
      <Toggle
        label="No exact alarms"
        value={!phone.exactAlarms}
        onChange={on => updatePhone({ exactAlarms: !on })}
      />
      <Choice
        label="Language"
        value={phone.language}
        options={languages}
        onChange={language => updatePhone({ language })}
      />
      <Choice
        label="Theme"
        value={phone.scheme}
        options={schemes}
        onChange={scheme => updatePhone({ scheme })}
      />
      <Choice
        label="Notifications"
        value={phone.notificationPermission}
        options={permissions}
        onChange={value => updatePhone({ notificationPermission: value })}
      />
    </Section>
  );
}
