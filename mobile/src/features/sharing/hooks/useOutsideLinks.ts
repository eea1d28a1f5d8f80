import { t } from '@halto/contract';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';

interface OutsideLinks {
  openPage: (url: string) => void;
  dial: (phone: string) => void;
}

/** Leaves the app for the browser or the dialler, which a tablet may not have. */
export function useOutsideLinks(): OutsideLinks {
  const device = useDevice();
  const open = (url: string, otherwise: string): void =>
    void device.openUrl(url).catch(() => showToast(otherwise));

  return {
    openPage: url => open(url, t('sharing.outside.noBrowser')),
    // A "(0)" after the country code is written, but not dialled.
    dial: phone =>
      open(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`, t('sharing.outside.noDialler', { phone })),
  };
}
