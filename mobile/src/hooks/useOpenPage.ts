import { t } from '@halto/contract';
import { showToast } from '../components/ui';
import { useDevice } from '../device';

/** Opens a web page in the phone's browser, or says that it could not. */
export function useOpenPage(): (url: string) => void {
  const device = useDevice();
  return url => void device.openUrl(url).catch(() => showToast(t('common.notice.linkFailed')));
}
