import { t } from '@halto/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useDevice } from '../../device';
import { useNotificationAccess } from '../../hooks/useNotificationAccess';
import { Banner } from '../ui';

/** Asks for Android's exact alarms, or draws nothing. `alerts` names what would be late. */
export function LateAlertsNotice({
  alerts,
}: {
  alerts: 'cues' | 'reminders';
}): ReactElement | null {
  const { notifications } = useDevice();
  if (useNotificationAccess().exactAlarms) return null;

  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      title={t(`common.lateAlerts.${alerts}`)}
      message={t('common.lateAlerts.advice')}
      action={{
        label: t('common.lateAlerts.allow'),
        onPress: () => void notifications.openAlarmSettings(),
      }}
    />
  );
}
