import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useDevice } from '../../device';
import { useNotificationAccess } from '../../hooks/useNotificationAccess';
import { Banner } from '../ui';

/** Asks for Android's exact alarms, or draws nothing. `alerts` names what would be late. */
export function LateAlertsNotice({ alerts }: { alerts: string }): ReactElement | null {
  const { notifications } = useDevice();
  if (useNotificationAccess().exactAlarms) return null;

  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      title={`${alerts} may come late`}
      message="Allow “Alarms & reminders”, so that they reach a locked phone on time."
      action={{ label: 'Allow', onPress: () => void notifications.openAlarmSettings() }}
    />
  );
}
