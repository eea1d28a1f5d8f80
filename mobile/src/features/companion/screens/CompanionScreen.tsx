import { useLayoutEffect, type ReactElement } from 'react';
import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';
import type { ScreenProps } from '../../../navigation';
import { usePreferences } from '../../../store';
import { useSituation } from '../hooks/useSituation';
import { startGuiding, stopGuiding } from '../services/guide';
import { refreshTrip, useConditions, useTrip } from '../services/trip';
import { searchOnward } from '../utils/trouble';
import { CompanionScreenView } from './CompanionScreen.view';

export function CompanionScreen({ navigation, route }: ScreenProps<'Companion'>): ReactElement {
  const { journey: chosen, via } = route.params ?? {};
  const device = useDevice();
  const situation = useSituation();
  const { error, fetching, mayNotify } = useConditions();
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
    if (situation) navigation.replace('Results', searchOnward(situation, useTrip.getState().via));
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
      situation={situation}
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
