import { t } from '@halto/contract';
import { useLayoutEffect, type ReactElement } from 'react';
import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';
import { useNotificationAccess } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { usePreferences } from '../../../store';
import { useGuidedRider } from '../hooks/useGuidedRider';
import { confirmAboard, startGuiding, stopGuiding } from '../services/guide';
import { refreshTrip, useGuideStatus, useTrip } from '../services/trip';
import { CompanionScreenView } from './CompanionScreen.view';

export function CompanionScreen({ navigation, route }: ScreenProps<'Companion'>): ReactElement {
  const chosen = route.params;
  const device = useDevice();
  const whereabouts = useGuidedRider();
  const { error, fetching } = useGuideStatus();
  const { mayNotify } = useNotificationAccess();
  const { signalVoice } = usePreferences();

  // Before the first paint, which would otherwise show no journey or the one before.
  useLayoutEffect(() => {
    if (chosen) void startGuiding(chosen);
  }, [chosen]);

  function toggleVoice(): void {
    if (signalVoice) device.speech.stop();
    usePreferences.setState({ signalVoice: !signalVoice });
  }

  function findAnotherWay(): void {
    const { journey, trail, via, time } = useTrip.getState();
    if (!journey) return;

    const { legs } = journey;
    const search = {
      from: legs[0].from,
      to: legs[legs.length - 1].to,
      via: via ?? undefined,
      ...time,
    };
    navigation.navigate('AnotherWay', { journey, search, trail });
  }

  function end(): void {
    navigation.goBack();
    stopGuiding();
  }

  async function askToEnd(): Promise<void> {
    const isSure = await confirm({
      title: t('companion.end.question'),
      message: t('companion.end.warning'),
      confirmLabel: t('companion.end.confirm'),
      cancelLabel: t('companion.end.keep'),
    });
    if (isSure) end();
  }

  return (
    <CompanionScreenView
      whereabouts={whereabouts}
      refresh={{ error, fetching, retry: () => void refreshTrip() }}
      isVoiceOn={signalVoice}
      areNotificationsOff={mayNotify === false}
      onToggleVoice={toggleVoice}
      onOpenSettings={() => void device.openSettings()}
      onFindAnotherWay={findAnotherWay}
      onConfirmAboard={confirmAboard}
      onHide={navigation.goBack}
      onEnd={() => void askToEnd()}
      onDone={end}
    />
  );
}
