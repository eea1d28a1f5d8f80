import { t } from '@halto/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { ApiError } from '../../api';
import { Banner } from '../ui';

interface SavedCopyNoticeProps {
  error: ApiError | null;
  message: string;
  /** Given while the rider is not signed in. */
  onSignIn?: () => void;
}

/** Says why what is on screen comes from the phone and not from the server. */
export function SavedCopyNotice({
  error,
  message,
  onSignIn,
}: SavedCopyNoticeProps): ReactElement | null {
  if (error?.noConnection)
    return <Banner icon={WifiOff} title={t('common.offline.title')} message={message} />;
  if (onSignIn)
    return (
      <Banner
        title={t('common.savedCopy.signedOut')}
        message={message}
        action={{ label: t('common.signIn'), onPress: onSignIn }}
      />
    );

  return error && <Banner title={t('common.savedCopy.noAnswer')} message={message} />;
}
