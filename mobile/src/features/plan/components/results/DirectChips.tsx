import type { Journey, Mode } from '@halto/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { modeIcon } from '../../../../components/common';
import { Chip } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { formatDuration, spoken } from '../../../../utils';

const NAMES: Partial<Record<Mode, string>> = {
  walk: 'Walk all the way',
  bike: 'Cycle all the way',
  carshare: 'Drive a shared car',
};

interface DirectChipsProps {
  journeys: Journey[];
  onOpen: (journey: Journey) => void;
}

/** The ways to go that need no timetable. */
export function DirectChips({ journeys, onOpen }: DirectChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {journeys.map(journey => {
        const mainLeg = journey.legs.find(leg => leg.mode !== 'walk') ?? journey.legs[0];
        const duration = formatDuration(journey.durationMin);

        return (
          <Chip
            key={journey.id}
            icon={modeIcon(mainLeg)}
            label={journey.durationMin > 60 ? duration.replace(' min', '') : duration}
            aria-label={spoken(NAMES[mainLeg.mode], duration)}
            onPress={() => onOpen(journey)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.xs } });
