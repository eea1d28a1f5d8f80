import { t } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { Banner } from '../../../components/ui';
import { useDial } from '../hooks/useDial';
import type { Hotline } from './CallButton';

interface FailureBannerProps extends Hotline {
  title: string;
  error: ApiError;
}

/** Says what went wrong, and offers the operator's phone, which works where data does not. */
export function FailureBanner({ title, error, operator, phone }: FailureBannerProps): ReactElement {
  const dial = useDial();
  const message =
    error.code === 'link_expired' ? t('sharing.link.hasExpired', { operator }) : error.message;

  return (
    <Banner
      tone="danger"
      icon={error.noConnection ? WifiOff : CircleAlert}
      title={title}
      message={message}
      action={{ label: t('sharing.label.call'), onPress: () => dial(phone) }}
    />
  );
}
