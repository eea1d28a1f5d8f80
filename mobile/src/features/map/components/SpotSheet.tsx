import { metresBetween, t, type Board, type Point } from '@halto/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Remote } from '../../../api';
import { DataAge } from '../../../components/common';
import { Badge, Button, IconButton, Row, Text } from '../../../components/ui';
import type { PlanField } from '../../../store';
import { spacing } from '../../../theme/tokens';
import { dotted, formatDistance, placeName } from '../../../utils';
import { DepartureBoard } from '../../departures';
import { describeAvailability, StationTile } from '../../sharing';
import { isStation, type Spot } from '../utils/spots';
import { Sheet } from './Sheet';

const PLAN_FIELDS: PlanField[] = ['from', 'via', 'to'];

interface SpotSheetProps {
  spot: Spot;
  position: Point | null;
  board: Remote<Board>;
  onOpen: (spot: Spot) => void;
  onPlan: (field: PlanField, spot: Spot) => void;
  onClose: () => void;
}

function describeSpot(spot: Spot, position: Point | null): string {
  const distance =
    position &&
    t('map.sheet.distance', { distance: formatDistance(metresBetween(position, spot)) });

  if (isStation(spot)) return dotted(spot.operator, distance);
  return dotted(spot.kind === 'stop' && t('map.kind.stop'), distance);
}

export function SpotSheet({
  spot,
  position,
  board,
  onOpen,
  onPlan,
  onClose,
}: SpotSheetProps): ReactElement {
  const details = describeSpot(spot, position);

  return (
    <Sheet label={placeName(spot)} onClose={onClose}>
      <Row gap="m">
        {isStation(spot) && <StationTile kind={spot.kind} />}
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {placeName(spot)}
          </Text>
          {details !== '' && <Text variant="caption">{details}</Text>}
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
      </Row>

      <Row wrap role="group" aria-label={t('map.sheet.plan')}>
        {PLAN_FIELDS.map(field => (
          <Button
            key={field}
            label={t(`map.sheet.use.${field}`)}
            variant="secondary"
            compact
            onPress={() => onPlan(field, spot)}
            style={styles.field}
          />
        ))}
      </Row>

      {spot.kind === 'stop' && (
        <>
          <DepartureBoard board={board} preview />
          <Button label={t('map.sheet.allDepartures')} onPress={() => onOpen(spot)} />
        </>
      )}
      {isStation(spot) && (
        <>
          <Row wrap>
            <Badge {...describeAvailability(spot)} />
            <DataAge asOf={spot.updatedAt} />
          </Row>
          <Button
            label={spot.bookable ? t('map.sheet.detailsAndBooking') : t('map.sheet.details')}
            onPress={() => onOpen(spot)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  close: { alignSelf: 'flex-start', marginRight: -spacing.s },
  field: { flexGrow: 1 },
});
