import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';

/** Gives a function that gets the "always" permission if it is missing, and says if it is there. */
export function useAlwaysLocation(): () => Promise<boolean> {
  const device = useDevice();

  return async () => {
    if ((await device.location.permission()) === 'always') return true;

    const agrees = await confirm({
      title: 'Set location to “Always”',
      message:
        'To check you out by itself, Halto follows your trip while your phone is locked. Only stops and times leave your phone.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (!agrees) return false;
    if ((await device.location.requestPermission('always')) === 'always') return true;

    const opensSettings = await confirm({
      title: 'Check-in needs “Always”',
      message: 'In Settings, open Location and choose “Always” or “Allow all the time”.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (opensSettings) await device.openSettings();
    return false;
  };
}
