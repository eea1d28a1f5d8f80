import { t, type Change, type Leg } from '@halto/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BEYOND, DOTTED, TimelineRow } from '../../../../components/common';
import { Icon, OptionalText, TappableSummary, Text } from '../../../../components/ui';
import { radii, sizes, spacing, type Tone } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import {
  aloud,
  describeCancellation,
  describeChange,
  describeFallback,
  riskOf,
  type ChangeRisk,
} from '../../../../utils';

const RISK_TONES: Record<ChangeRisk, Tone> = { easy: 'neutral', tight: 'warning', lost: 'danger' };

interface ChangeRowProps {
  ride: Leg;
  /** Left out before a first ride, which has this row only when it is cancelled. */
  change?: Change;
  onOpenFallback: (journeyId: string) => void;
}

/** The time to spare before a ride, and the way on without it. */
export function ChangeRow({ ride, change, onOpenFallback }: ChangeRowProps): ReactElement {
  const { tones } = useTheme();
  const risk = change ? riskOf(change) : 'lost';
  const { text: color, background } = tones[RISK_TONES[risk]];
  const describe = (): [string, string | null] => [
    change ? describeChange(change) : describeCancellation(ride),
    describeFallback(ride, risk === 'lost'),
  ];
  const [spare, fallback] = describe();
  const journeyId = ride.ifMissed?.journeyId;

  const tap = journeyId
    ? {
        accessibilityHint: t('plan.detail.opensFallback'),
        onPress: () => onOpenFallback(journeyId),
      }
    : undefined;

  return (
    <TimelineRow track={ride.index === 0 ? BEYOND : DOTTED}>
      <View style={[styles.place, change?.walkSeconds ? styles.afterWalk : null]}>
        <TappableSummary
          tap={tap}
          sentence={aloud(describe)}
          style={[styles.box, { backgroundColor: background }]}
        >
          <View style={styles.texts}>
            <Text variant="captionStrong" style={{ color }}>
              {spare}
            </Text>
            <OptionalText variant="caption" style={{ color }}>
              {fallback}
            </OptionalText>
          </View>
          {journeyId ? <Icon source={ChevronRight} size={sizes.smallIcon} color={color} /> : null}
        </TappableSummary>
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  place: { marginVertical: spacing.s },
  afterWalk: { marginTop: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.m,
  },
  texts: { flex: 1, gap: 1 },
});
