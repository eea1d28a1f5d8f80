import { MOST_TRANSFERS, t, type Mode, type Preferences } from '@halto/contract';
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

const MODES: Mode[] = ['bus', 'rail', 'taxibus', 'walk', 'bike', 'carshare'];

const SIGNALS = [
  { signal: 'signalVoice', icon: Volume2 },
  { signal: 'signalVibrate', icon: Vibrate },
  { signal: 'signalSound', icon: Bell },
] as const;

interface PreferencesScreenViewProps {
  preferences: Preferences;
  onChange: (change: Partial<Preferences>) => void;
}

export function PreferencesScreenView({
  preferences,
  onChange,
}: PreferencesScreenViewProps): ReactElement {
  return (
    <Screen title={t('preferences.title')} subtitle={t('preferences.subtitle')}>
      <List>
        <ToggleRow
          icon={Accessibility}
          title={t('preferences.stepFree')}
          subtitle={t('preferences.stepFreeNote')}
          value={preferences.stepFree}
          onChange={stepFree => onChange({ stepFree })}
        />
        <ToggleRow
          icon={Bike}
          title={t('preferences.bikeCarriage')}
          subtitle={t('preferences.bikeCarriageNote')}
          value={preferences.bikeCarriage}
          onChange={bikeCarriage => onChange({ bikeCarriage })}
        />
        <Stepper
          icon={ArrowRightLeft}
          title={t('preferences.maxTransfers')}
          unit="transfers"
          value={preferences.maxTransfers}
          min={0}
          max={MOST_TRANSFERS}
          onChange={maxTransfers => onChange({ maxTransfers })}
        />
      </List>

      <Section title={t('preferences.walkSpeed')}>
        <WalkSpeedSlider
          value={preferences.walkSpeed}
          onChange={walkSpeed => onChange({ walkSpeed })}
        />
        <Text variant="caption" style={styles.note}>
          {t('preferences.walkSpeedNote')}
        </Text>
      </Section>

      <Section title={t('preferences.modes')}>
        <List>
          {MODES.map(mode => (
            <ToggleRow
              key={mode}
              title={t(`preferences.mode.${mode}`)}
              subtitle={t(`preferences.modeNote.${mode}`)}
              icon={modeIcon({ mode })}
              value={usesMode(preferences, mode)}
              onChange={isOn => onChange(withMode(preferences, mode, isOn))}
            />
          ))}
          <ToggleRow
            icon={TrainTrack}
            title={t('preferences.longDistance')}
            subtitle={t('preferences.longDistanceNote')}
            value={preferences.longDistance}
            onChange={longDistance => onChange({ longDistance })}
          />
        </List>
      </Section>

      <Section title={t('preferences.signals')}>
        <List>
          {SIGNALS.map(({ signal, icon }) => (
            <ToggleRow
              key={signal}
              icon={icon}
              title={t(`preferences.signal.${signal}`)}
              value={preferences[signal]}
              onChange={isOn => onChange({ [signal]: isOn })}
            />
          ))}
        </List>
        <Text variant="caption" style={styles.note}>
          {t('preferences.signalsNote')}
        </Text>
      </Section>
    </Screen>
  );
}
