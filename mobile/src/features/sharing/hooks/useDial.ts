import { t } from '@halto/contract';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';

/** Leaves the app for the dialler, which a tablet may not have. */
export function useDial(): (phone: string) => void {
  const device = useDevice();

  return phone => {
    // A "(0)" after the country code is written, but not dialled.
    const url = `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;
    device.openUrl(url).catch(() => showToast(t('sharing.noDialler', { phone })));
  };
}
