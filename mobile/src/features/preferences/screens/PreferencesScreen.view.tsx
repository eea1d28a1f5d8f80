import { MOST_TRANSFERS, type Mode, type Preferences } from '@halto/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bell from 'lucide-react-native/icons/bell';
import Bike from 'lucide-react-native/icons/bike';
import TrainTrack from 'lucide-react-native/icons/train-track';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { modeIcon } from '../../../components/common';
import { List, Screen, Section, Stepper, Text, ToggleRow } from '../../../components/ui';
import { WalkSpeedSlider } from '../components/WalkSpeedSlider';
import { usesMode, withMode } from '../utils/modes';
import { styles } from './PreferencesScreen.styles';

const MODES: { mode: Mode; title: string; subtitle: string }[] = [
  { mode: 'bus', title: 'Bus', subtitle: 'Buses and ferries' },
  { mode: 'rail', title: 'Rail', subtitle: 'Trains, trams and metro' },
  { mode: 'taxibus', title: 'Taxi-bus', subtitle: 'Runs only when booked' },
  { mode: 'walk', title: 'Walking', subtitle: 'All the way on foot' },
  { mode: 'bike', title: 'Cycling', subtitle: 'To the station or all the way' },
  { mode: 'carshare', title: 'Car sharing', subtitle: 'From a station near the start' },
];

const SIGNALS = [
  { signal: 'signalVoice', title: 'Voice', icon: Volume2 },
  { signal: 'signalVibrate', title: 'Vibration', icon: Vibrate },
  { signal: 'signalSound', title: 'Sound', icon: Bell },
] as const;

interface PreferencesScreenViewProps {
  preferences: Preferences;
  onChange: (change: Partial<Preferences>) => void;
  onBack: () => void;
}

export function PreferencesScreenView({
  preferences,
  onChange,
  onBack,
}: PreferencesScreenViewProps): ReactElement {
  return (
    <Screen title="Preferences" subtitle="Saved as you change them" onBack={onBack}>
      <List>
        <ToggleRow
          icon={Accessibility}
          title="Step-free only"
          subtitle="Leaves out stairs, and stops and vehicles with steps"
          value={preferences.stepFree}
          onChange={stepFree => onChange({ stepFree })}
        />
        <ToggleRow
          icon={Bike}
          title="Take my bike along"
          subtitle="Leaves out rides that carry no bikes"
          value={preferences.bikeCarriage}
          onChange={bikeCarriage => onChange({ bikeCarriage })}
        />
        <Stepper
          icon={ArrowRightLeft}
          title="Maximum transfers"
          unit="transfers"
          value={preferences.maxTransfers}
          min={0}
          max={MOST_TRANSFERS}
          onChange={maxTransfers => onChange({ maxTransfers })}
        />
      </List>

      <Section title="Walking speed">
        <WalkSpeedSlider
          value={preferences.walkSpeed}
          onChange={walkSpeed => onChange({ walkSpeed })}
        />
        <Text variant="caption" style={styles.note}>
          It also sets how long you need to change platforms.
        </Text>
      </Section>

      <Section title="Ways to travel">
        <List>
          {MODES.map(({ mode, ...words }) => (
            <ToggleRow
              key={mode}
              {...words}
              icon={modeIcon({ mode })}
              value={usesMode(preferences, mode)}
              onChange={isOn => onChange(withMode(preferences, mode, isOn))}
            />
          ))}
          <ToggleRow
            icon={TrainTrack}
            title="Long-distance trains"
            subtitle="Also coaches. Regional and monthly tickets are not valid on them"
            value={preferences.longDistance}
            onChange={longDistance => onChange({ longDistance })}
          />
        </List>
      </Section>

      <Section title="Companion signals">
        <List>
          {SIGNALS.map(({ signal, ...row }) => (
            <ToggleRow
              key={signal}
              {...row}
              value={preferences[signal]}
              onChange={isOn => onChange({ [signal]: isOn })}
            />
          ))}
        </List>
        <Text variant="caption" style={styles.note}>
          How the companion tells you when to change or get off.
        </Text>
      </Section>
    </Screen>
  );
}
