import { t, type Leg, type StreetStep, type Turn } from '@halto/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DOTTED, modeIcon, TimelineRow } from '../../../../components/common';
import { Icon, Summary, Text, type IconSource } from '../../../../components/ui';
import { sizes, spacing } from '../../../../theme/tokens';
import {
  aloud,
  describeStep,
  describeStreetLeg,
  dotted,
  formatDistance,
  placeName,
} from '../../../../utils';
import { Fold, FoldLabel } from './Fold';

const TURN_ICONS: Record<Turn, IconSource> = {
  start: ArrowUp,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: CornerUpLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: CornerUpRight,
  u_turn: Undo2,
};

function StepRow({ step }: { step: StreetStep }): ReactElement {
  return (
    <Summary
      standalone
      sentence={aloud(() => [describeStep(step), formatDistance(step.distanceMetres)])}
      style={styles.step}
    >
      <Icon source={TURN_ICONS[step.turn]} size={sizes.smallIcon} />
      <Text variant="caption" color="text" style={styles.instruction}>
        {describeStep(step)}
      </Text>
      <Text variant="caption" tabular>
        {formatDistance(step.distanceMetres)}
      </Text>
    </Summary>
  );
}

function describeAccess({ mode, stepFree }: Leg, needsStepFree: boolean): string | null {
  if (stepFree === false) return t('plan.detail.hasSteps');
  if (!needsStepFree || mode !== 'walk') return null;
  return stepFree ? t('plan.detail.stepFree') : t('plan.detail.mayHaveSteps');
}

export function StreetRows({
  leg,
  needsStepFree,
}: {
  leg: Leg;
  needsStepFree: boolean;
}): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { steps = [] } = leg;
  const isOpen = steps.length > 0 ? isUnfolded : undefined;
  const summary = (): string => dotted(describeStreetLeg(leg), describeAccess(leg, needsStepFree));

  return (
    <TimelineRow track={DOTTED}>
      <Fold
        sentence={aloud(() => [summary(), t('journey.toPlace', { place: placeName(leg.to) })])}
        isOpen={isOpen}
        onToggle={() => setIsUnfolded(!isUnfolded)}
      >
        <FoldLabel icon={modeIcon(leg)} label={summary()} isOpen={isOpen} />
      </Fold>
      {isOpen && steps.map((step, index) => <StepRow key={index} step={step} />)}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, paddingBottom: spacing.m },
  instruction: { flex: 1 },
});
