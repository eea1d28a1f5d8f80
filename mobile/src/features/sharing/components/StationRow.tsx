import type { MobilityStation } from '@halto/contract';
import type { ReactElement } from 'react';
import { DataAge } from '../../../components/common';
import { ListRow, Text } from '../../../components/ui';
import { useTheme } from '../../../theme/useTheme';
import { aloud, dotted, formatDistance } from '../../../utils';
import { describeAvailability } from '../utils/stationWords';
import { StationTile } from './StationTile';

interface StationRowProps {
  station: MobilityStation & { distanceMetres?: number | null };
  onPress: () => void;
}

export function StationRow({ station, onPress }: StationRowProps): ReactElement {
  const { tones } = useTheme();
  const { name, kind, operator, distanceMetres } = station;
  const { label, tone } = describeAvailability(station);
  const distance = (): string | false => distanceMetres != null && formatDistance(distanceMetres);

  return (
    <ListRow
      aria-label={aloud(() => [name, operator, label, distance()])}
      leading={<StationTile kind={kind} />}
      title={name}
      subtitle={
        <>
          <Text variant="caption">{dotted(operator, distance())}</Text>
          <Text variant="captionStrong" style={{ color: tones[tone].text }}>
            {label}
          </Text>
          <DataAge asOf={station.updatedAt} />
        </>
      }
      onPress={onPress}
    />
  );
}
