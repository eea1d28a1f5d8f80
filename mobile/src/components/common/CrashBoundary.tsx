import { t } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { APP_NAME } from '../../language';
import { EmptyState, Screen } from '../ui';

/** Keeps a fault in one screen from closing the app, and with it the rider's tickets. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <Screen title={APP_NAME}>
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
