import { t } from '@halto/contract';
import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';

/** Gives a function that gets the "always" permission if it is missing, and says if it is there. */
export function useAlwaysLocation(): () => Promise<boolean> {
  const device = useDevice();

  return async () => {
    if ((await device.location.permission()) === 'always') return true;

    const agrees = await confirm({
      title: t('checkIn.location.ask.title'),
      message: t('checkIn.location.ask.message'),
      confirmLabel: t('checkIn.location.ask.continue'),
      cancelLabel: t('checkIn.notNow'),
    });
    if (!agrees) return false;
    if ((await device.location.requestPermission('always')) === 'always') return true;

    const opensSettings = await confirm({
      title: t('checkIn.location.settings.title'),
      message: t('checkIn.location.settings.message'),
      confirmLabel: t('checkIn.location.settings.open'),
      cancelLabel: t('checkIn.notNow'),
    });
    if (opensSettings) await device.openSettings();
    return false;
  };
}
