import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { Banner } from '../../../components/ui';

const SAVED = 'Your tickets are saved on this phone.';

interface SavedCopyNoticeProps {
  error: ApiError | null;
  /** Given while the rider is not signed in. */
  onSignIn?: () => void;
}

/** Says why the tickets on screen come from the phone and not from the server. */
export function SavedCopyNotice({ error, onSignIn }: SavedCopyNoticeProps): ReactElement | null {
  if (error?.noConnection) return <Banner icon={WifiOff} title="No connection" message={SAVED} />;
  if (onSignIn)
    return (
      <Banner
        title="You were signed out"
        message={SAVED}
        action={{ label: 'Sign in', onPress: onSignIn }}
      />
    );

  return error && <Banner title="Halto is not answering" message={SAVED} />;
}
