import type { Change } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Summary, Text } from '../../../../components/ui';
import { radii, spacing, tones, type Tone } from '../../../../theme/tokens';
import {
  describeChange,
  describeFallback,
  riskOf,
  spoken,
  type ChangeRisk,
} from '../../../../utils';
import { DOTTED, TimelineRow } from './TimelineRow';

const RISK_TONES: Record<ChangeRisk, Tone> = { easy: 'neutral', tight: 'warning', lost: 'danger' };

/** The time to spare at a transfer, and what missing it would cost. */
export function ChangeRow({ change }: { change: Change }): ReactElement {
  const { text: color, background } = tones[RISK_TONES[riskOf(change)]];
  const spare = describeChange(change);
  const fallback = describeFallback(change);

  return (
    <TimelineRow track={DOTTED}>
      <Summary
        standalone
        sentence={spoken(spare, fallback)}
        style={[
          styles.box,
          change.walkSeconds > 0 && styles.afterWalk,
          { backgroundColor: background },
        ]}
      >
        <Text variant="captionStrong" style={{ color }}>
          {spare}
        </Text>
        {fallback ? (
          <Text variant="caption" style={{ color }}>
            {fallback}
          </Text>
        ) : null}
      </Summary>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 1,
    marginVertical: spacing.s,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.m,
  },
  afterWalk: { marginTop: -spacing.xs },
});
