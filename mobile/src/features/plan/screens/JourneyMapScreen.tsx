import type { ReactElement } from 'react';
import { useLocation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { JourneyMapScreenView } from './JourneyMapScreen.view';

export function JourneyMapScreen({ route }: ScreenProps<'JourneyMap'>): ReactElement {
  const { position } = useLocation();

  return <JourneyMapScreenView journey={route.params.journey} position={position} />;
}
