import { t, type Journey, type Leg } from '@halto/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LiveMark, modeIcon } from '../../../../components/common';
import {
  Badge,
  Button,
  Card,
  Divider,
  Row,
  Summary,
  Text,
  Touchable,
} from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { themedStyles } from '../../../../theme/useTheme';
import { aloud, dotted } from '../../../../utils';
import { flagsOf, type FlagContext } from '../../utils/flags';
import { formatPrice, lacksTicket } from '../../utils/journeyWords';
import { taxiBusAction } from '../../utils/taxiBusAction';
import { LegBar } from './LegBar';

/** What all cards of one list share. */
export interface CardContext extends FlagContext {
  now: Date;
  onOpen: (journey: Journey) => void;
  onBookTaxiBus: (journey: Journey, ride: Leg) => void;
}

interface JourneyCardProps extends CardContext {
  journey: Journey;
  /** "08:07 – 08:33". */
  title: string;
  /** "26 min". */
  aside: string;
  /** The rider's first step, as the content of a `Text`. */
  instruction: ReactNode;
  /** "Leave in 7 min · 1 transfer". */
  note: string;
  /** What a screen reader hears after the flags. */
  sentence: string;
  /** For a journey that can no longer be taken. It loses its colours, and keeps its contrast. */
  dimmed?: boolean;
}

function Overview(props: JourneyCardProps): ReactElement {
  const styles = useStyles();
  const { journey, title, aside, instruction, note, isCurrent, dimmed } = props;
  const { cancelled, fare } = journey;
  const look = { struck: cancelled, color: dimmed ? ('textSecondary' as const) : undefined };

  return (
    <>
      <Row wrap>
        <Text variant="title" tabular {...look}>
          {title}
        </Text>
        {isCurrent && journey.liveAt !== null && !cancelled && !dimmed && <LiveMark />}
        <Text variant="heading" {...look} style={styles.aside}>
          {aside}
        </Text>
      </Row>
      <LegBar legs={journey.legs} dimmed={dimmed} />
      <Text color={dimmed || cancelled ? 'textSecondary' : 'text'}>{instruction}</Text>
      <Row style={styles.footer}>
        <Text variant="caption" style={styles.note}>
          {note}
        </Text>
        {fare && !cancelled && (
          <Text variant="strong" {...look}>
            {formatPrice(fare)}
          </Text>
        )}
      </Row>
    </>
  );
}

/** A journey at a glance, in the words of the list that shows it. */
export function JourneyCard(props: JourneyCardProps): ReactElement {
  const styles = useStyles();
  const { journey, sentence, dimmed, now, onOpen, onBookTaxiBus } = props;
  const flags = flagsOf(journey, props, now);
  const bookable = journey.cancelled
    ? []
    : journey.legs.filter(leg => taxiBusAction(leg, props, now));

  return (
    <Card flush style={dimmed && styles.dimmed}>
      <Touchable onPress={() => onOpen(journey)} pressedColor="primaryTint">
        <Summary
          sentence={aloud(() => [
            ...flagsOf(journey, props, now).map(flag => flag.label),
            sentence,
          ])}
          style={styles.summary}
        >
          <Overview {...props} />
          {(flags.length > 0 || lacksTicket(journey)) && (
            <Row wrap gap="xs">
              {flags.map(({ label, tone }) => (
                <Badge key={label} label={label} tone={dimmed ? 'neutral' : tone} />
              ))}
              {lacksTicket(journey) && <Badge label={t('plan.noTicket')} />}
            </Row>
          )}
        </Summary>
      </Touchable>

      {bookable.map(ride => (
        <View key={ride.index}>
          <Divider />
          <Button
            variant="link"
            icon={modeIcon(ride)}
            label={dotted(taxiBusAction(ride, props, now), bookable.length > 1 && ride.line)}
            onPress={() => onBookTaxiBus(journey, ride)}
            style={styles.book}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { gap: 6, paddingHorizontal: spacing.card, paddingVertical: spacing.m },
  aside: { marginLeft: 'auto' },
  footer: { marginTop: -spacing.xs },
  note: { flex: 1 },
  dimmed: { backgroundColor: colors.page },
  book: { borderRadius: 0 },
}));
