import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '../ui';

interface CrashBoundaryProps {
  onBack: (() => void) | undefined;
  children: ReactNode;
}

/** Keeps a fault in one screen from closing the app, and with it the rider's tickets. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <Screen title="Halto" onBack={this.props.onBack}>
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title="This screen could not be shown"
          message="Nothing that you saved is lost."
          action={{ label: 'Retry', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
