import type { MobilityKind } from '@halto/contract';
import type { ReactElement } from 'react';
import { modeIcon } from '../../../components/common';
import { IconTile } from '../../../components/ui';

export function StationTile({ kind }: { kind: MobilityKind }): ReactElement {
  const tone = kind === 'bike' ? 'good' : 'car';
  return <IconTile source={modeIcon({ mode: kind })} tone={tone} size={40} square />;
}
