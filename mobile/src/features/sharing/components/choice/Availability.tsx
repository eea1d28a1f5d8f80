import type { MobilityStation } from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, KeyValueRow, List, Row, Text } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { spacing } from '../../../../theme/tokens';
import { dotted, formatAge } from '../../../../utils';
import { useOutsideLinks } from '../../hooks/useOutsideLinks';
import { timeSeenFrom } from '../../utils/carWords';
import { describeAvailability } from '../../utils/stationWords';
import { StationTile } from '../StationTile';

interface StationProps {
  station: MobilityStation;
}

function Availability({ station, large }: StationProps & { large?: boolean }): ReactElement {
  const now = useNow();
  const updated = dotted(timeSeenFrom(now, station.updatedAt), formatAge(station.updatedAt, now));

  return (
    <View accessible style={styles.texts}>
      <Text variant={large ? 'title' : 'strong'}>{describeAvailability(station).label}</Text>
      <Text variant="caption">Updated {updated}</Text>
    </View>
  );
}

/** One line above the cars of a station that can be booked. */
export function AvailabilityLine({ station }: StationProps): ReactElement {
  const { openPage } = useOutsideLinks();
  const { offerUrl } = station;

  return (
    <Row>
      <Availability station={station} />
      {offerUrl ? (
        <Chip label="Open offer" icon={ExternalLink} onPress={() => openPage(offerUrl)} />
      ) : null}
    </Row>
  );
}

/** All that is known of a station whose vehicles are hired elsewhere. */
export function StationFacts({ station }: StationProps): ReactElement {
  const { kind, operator, address, freeFloating, offerUrl } = station;
  const hired = kind === 'bike' ? 'bikes are hired' : 'cars are booked';

  return (
    <>
      <Card>
        <Row gap="m">
          <StationTile kind={kind} />
          <Availability station={station} large />
        </Row>
      </Card>
      <List>
        <KeyValueRow label="Operator" value={operator} />
        {address ? <KeyValueRow label="Address" value={address} /> : null}
        {freeFloating && <KeyValueRow label="Parked" value="Away from any station" />}
      </List>
      <Text variant="caption" style={styles.note}>
        These {hired} with {operator} directly.{' '}
        {offerUrl ? 'Open their offer to see prices.' : 'Use their app or website.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 }, note: { paddingHorizontal: spacing.xxs } });
