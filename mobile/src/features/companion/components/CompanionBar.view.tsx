import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Summary, Text, Touchable } from '../../../components/ui';
import { colors, heroLineColors, spacing } from '../../../theme/tokens';
import { spoken } from '../../../utils';
import { nextActionOf } from '../utils/nextAction';
import type { Progress } from '../utils/stages';
import { disruptionsOf } from '../utils/disruptions';

interface CompanionBarViewProps {
  progress: Progress;
  onOpen: () => void;
}

export function CompanionBarView({ progress, onOpen }: CompanionBarViewProps): ReactElement {
  const { label, countdown, place } = nextActionOf(progress);
  const disruption = disruptionsOf(progress).at(0);
  const headline = countdown ? `${label} ${countdown}` : label;
  const note = disruption && countdown ? disruption.title : place;

  return (
    <Touchable onPress={onOpen} style={styles.bar}>
      <Summary sentence={spoken(headline, note, 'open companion')} style={styles.row}>
        <Icon
          source={disruption ? TriangleAlert : Navigation}
          color={disruption ? heroLineColors.amber : colors.white}
        />
        <View style={styles.texts}>
          <Text variant="strong" color="white" numberOfLines={1}>
            {headline}
          </Text>
          <Text variant="caption" color="onHero" numberOfLines={1}>
            {note}
          </Text>
        </View>
        <Icon source={ChevronUp} color={colors.white} />
      </Summary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.hero, paddingHorizontal: spacing.l, paddingVertical: spacing.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  texts: { flex: 1 },
});
