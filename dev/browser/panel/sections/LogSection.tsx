import type { ReactElement } from 'react';
import type { PhoneEvent } from '../../../app/simulatedPhone/state';
import { updatePhone, usePhone } from '../../phone/store';
import { Section } from '../parts';

const verbs: Record<PhoneEvent['kind'], string> = {
  spoke: 'Spoke',
  vibrated: 'Vibrated',
  notified: 'Notified',
  opened: 'Opened',
  shared: 'Shared',
};

export function LogSection(): ReactElement {
  const { log, scheduled } = usePhone();

  return (
    <Section title="What the phone did">
      {log.length === 0 ? (
        <small>Speech, vibration and notifications are listed here.</small>
      ) : (
        <>
          <ul tabIndex={0}>
            {log.toReversed().map(({ kind, text }, index) => (
              <li key={log.length - index}>
                <strong>{verbs[kind]}</strong> {text}
              </li>
            ))}
          </ul>
          <button onClick={() => updatePhone({ log: [] })}>Clear</button>
        </>
      )}
      {scheduled.length > 0 && <small>Scheduled notifications: {scheduled.length}</small>}
    </Section>
  );
}
