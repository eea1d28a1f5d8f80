import { t, type MobilityStation } from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, KeyValueRow, List, Row, Text } from '../../../../components/ui';
import { useNow, useOpenPage } from '../../../../hooks';
import { spacing } from '../../../../theme/tokens';
import { dotted, formatAge } from '../../../../utils';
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
      <Text variant="caption">{t('sharing.station.updated', { updated })}</Text>
    </View>
  );
}

/** One line above the cars of a station that can be booked. */
export function AvailabilityLine({ station }: StationProps): ReactElement {
  const openPage = useOpenPage();
  const { offerUrl } = station;

  return (
    <Row>
      <Availability station={station} />
      {offerUrl ? (
        <Chip
          label={t('sharing.station.openOffer')}
          icon={ExternalLink}
          onPress={() => openPage(offerUrl)}
        />
      ) : null}
    </Row>
  );
}

/** All that is known of a station whose vehicles are hired elsewhere. */
export function StationFacts({ station }: StationProps): ReactElement {
  const { kind, operator, address, freeFloating, offerUrl } = station;

  return (
    <>
      <Card>
        <Row gap="m">
          <StationTile kind={kind} />
          <Availability station={station} large />
        </Row>
      </Card>
      <List>
        <KeyValueRow label={t('sharing.station.operator')} value={operator} />
        {address ? <KeyValueRow label={t('sharing.station.address')} value={address} /> : null}
        {freeFloating && (
          <KeyValueRow
            label={t('sharing.station.parked')}
            value={t('sharing.station.freeFloating')}
          />
        )}
      </List>
      <Text variant="caption" style={styles.note}>
        {t(`sharing.station.hiredElsewhere.${kind}`, { operator })}{' '}
        {offerUrl ? t('sharing.station.seeOffer') : t('sharing.station.useTheirApp')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 }, note: { paddingHorizontal: spacing.xxs } });
