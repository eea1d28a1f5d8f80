import { t, type Journey, type RoutingPreferences } from '@halto/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, IconButton, Row } from '../../../../components/ui';
import type { PlanTime } from '../../../../store';
import { spacing } from '../../../../theme/tokens';
import { themedStyles } from '../../../../theme/useTheme';
import { changedPreferences, describePlanTime } from '../../utils/searchWords';
import { TimeChoice } from '../form/TimeChoice';
import { DirectChip } from './DirectChip';

interface ResultsToolbarProps {
  time: PlanTime;
  isChoosingTime: boolean;
  direct: Journey[];
  carCost?: string | null;
  preferences: RoutingPreferences;
  onToggleTime: () => void;
  onChangeTime: (time: PlanTime) => void;
  onOpen: (journey: Journey) => void;
  onPreferences: () => void;
}

export function ResultsToolbar(props: ResultsToolbarProps): ReactElement {
  const styles = useStyles();
  const { time, isChoosingTime } = props;
  const when = describePlanTime(time) ?? t('plan.time.now');
  const isNarrowed = changedPreferences(props.preferences).length > 0;
  const quickestFirst = [...props.direct].sort((a, b) => a.durationMin - b.durationMin);

  return (
    <View style={styles.toolbar}>
      <Row>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <Chip
            icon={Clock}
            trailingIcon={isChoosingTime ? ChevronUp : ChevronDown}
            label={when}
            aria-label={t('plan.results.time', { time: when })}
            aria-expanded={isChoosingTime}
            onPress={props.onToggleTime}
          />
          {quickestFirst.map(journey => (
            <DirectChip
              key={journey.id}
              journey={journey}
              carCost={props.carCost}
              onOpen={props.onOpen}
            />
          ))}
        </ScrollView>
        <IconButton
          outlined
          icon={SlidersHorizontal}
          label={t('preferences.title')}
          color={isNarrowed ? 'primary' : 'textSecondary'}
          style={isNarrowed && styles.narrowed}
          onPress={props.onPreferences}
        />
      </Row>
      {isChoosingTime && <TimeChoice time={time} onChange={props.onChangeTime} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toolbar: { gap: spacing.s, paddingBottom: 10 },
  chips: { gap: spacing.xs },
  narrowed: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
}));
