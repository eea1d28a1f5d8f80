import { t } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ApiError, type Remote } from '../../api';
import { useIsOnline } from '../../hooks/useConnection';
import { Banner, EmptyState, Spinner } from '../ui';
import { DataAge } from './DataAge';

interface ErrorProps {
  error: ApiError | null;
  onRetry?: () => void;
  busy?: boolean;
}

/** A failed call in one line, or nothing when there is no error. */
export function ErrorBanner({ error, onRetry, busy }: ErrorProps): ReactElement | null {
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry, busy };

  if (!error.noConnection)
    return <Banner tone="danger" icon={CircleAlert} message={error.message} action={action} />;

  const advice = action ? null : t('common.offline.advice');
  return (
    <Banner icon={WifiOff} title={t('common.offline.title')} message={advice} action={action} />
  );
}

function ErrorState({ error, onRetry, busy }: ErrorProps): ReactElement {
  const action = onRetry && { label: t('common.retry'), onPress: onRetry, busy };

  return error?.noConnection ? (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={t('common.offline.title')}
      message={t('common.offline.willLoad')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title={t('common.failure')}
      message={error?.message}
      action={action}
    />
  );
}

interface QueryStateProps<Data> {
  query: Remote<Data>;
  /** What the age counts from, if not from the answer's arrival. Null for data that does not age. */
  asOf?: Date | string | null;
  /** Shows a failure as a banner, for one section of a screen. */
  compact?: boolean;
  children?: (data: Data) => ReactNode;
}

/** The rules for showing any server data: the spinner, "No connection", the reason and the age. */
export function QueryState<Data>({
  query,
  asOf = query.updatedAt,
  compact,
  children,
}: QueryStateProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  const error = isOnline ? query.error : new ApiError('unreachable');
  const failure = { error, onRetry: query.retry, busy: query.retrying };

  if (query.data === undefined) {
    if (!error) return <Spinner />;
    return compact ? <ErrorBanner {...failure} /> : <ErrorState {...failure} />;
  }

  return (
    <>
      <ErrorBanner {...failure} />
      {asOf ? <DataAge asOf={asOf} /> : null}
      {children?.(query.data)}
    </>
  );
}
