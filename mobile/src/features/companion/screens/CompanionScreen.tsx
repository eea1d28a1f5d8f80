import { useLayoutEffect, type ReactElement } from 'react';
import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';
import { useNotificationAccess } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { usePreferences } from '../../../store';
import { useJourneyProgress } from '../hooks/useJourneyProgress';
import { startGuiding, stopGuiding } from '../services/guide';
import { refreshTrip, useGuideStatus, useTrip } from '../services/trip';
import { searchOnward } from '../utils/disruptions';
import { CompanionScreenView } from './CompanionScreen.view';

export function CompanionScreen({ navigation, route }: ScreenProps<'Companion'>): ReactElement {
  const { journey: chosen, via } = route.params ?? {};
  const device = useDevice();
  const progress = useJourneyProgress();
  const { error, fetching } = useGuideStatus();
  const { mayNotify } = useNotificationAccess();
  const { signalVoice } = usePreferences();

  // Before the first paint, which would otherwise show no journey or the one before.
  useLayoutEffect(() => {
    if (chosen) void startGuiding(chosen, via);
  }, [chosen, via]);

  function toggleVoice(): void {
    if (signalVoice) device.speech.stop();
    usePreferences.setState({ signalVoice: !signalVoice });
  }

  function findAnotherWay(): void {
    if (progress) navigation.replace('Results', searchOnward(progress, useTrip.getState().via));
  }

  function end(): void {
    navigation.goBack();
    stopGuiding();
  }

  async function askToEnd(): Promise<void> {
    const isSure = await confirm({
      title: 'End the companion?',
      message: 'It will no longer tell you when to change or get off.',
      confirmLabel: 'End',
      cancelLabel: 'Keep going',
    });
    if (isSure) end();
  }

  return (
    <CompanionScreenView
      progress={progress}
      refresh={{ error, fetching, retry: () => void refreshTrip() }}
      isVoiceOn={signalVoice}
      areNotificationsOff={mayNotify === false}
      onToggleVoice={toggleVoice}
      onOpenSettings={() => void device.openSettings()}
      onFindAnotherWay={findAnotherWay}
      onHide={navigation.goBack}
      onEnd={() => void askToEnd()}
      onDone={end}
    />
  );
}
