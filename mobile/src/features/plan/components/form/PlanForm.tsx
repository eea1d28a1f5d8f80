import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, IconButton, Row } from '../../../../components/ui';
import type { PlanDraft, PlanField, PlanTime } from '../../../../store';
import { spacing } from '../../../../theme/tokens';
import { describePlanTime } from '../../utils/searchWords';
import { PlaceField } from './PlaceField';
import { TimeChoice } from './TimeChoice';

export interface PlanFormProps {
  draft: PlanDraft;
  hasOwnPreferences: boolean;
  onChange: (change: Partial<PlanDraft>) => void;
  onPick: (field: PlanField) => void;
  /** Left out when location is denied. */
  onUseMyLocation?: () => void;
  onPreferences: () => void;
  onSearch: () => void;
}

function PlaceFields({ draft, onChange, onPick, onUseMyLocation }: PlanFormProps): ReactElement {
  const { from, via, to } = draft;

  return (
    <View>
      <PlaceField label="From" place={from} prompt="Choose a start" onPress={() => onPick('from')}>
        {onUseMyLocation && (
          <IconButton
            icon={LocateFixed}
            label="Use my location"
            color="primary"
            onPress={onUseMyLocation}
          />
        )}
      </PlaceField>
      <PlaceField
        label={via ? 'Via' : 'Via (optional)'}
        place={via}
        prompt="Add a stop on the way"
        onPress={() => onPick('via')}
      >
        <IconButton
          icon={via ? X : Plus}
          label={via ? 'Remove via' : 'Add via'}
          color="textSecondary"
          onPress={() => (via ? onChange({ via: null }) : onPick('via'))}
        />
      </PlaceField>
      <PlaceField label="To" place={to} prompt="Choose a destination" onPress={() => onPick('to')}>
        <IconButton
          icon={ArrowUpDown}
          label="Swap start and destination"
          color="textSecondary"
          onPress={() => onChange({ from: to, to: from })}
        />
      </PlaceField>
    </View>
  );
}

export function PlanForm(props: PlanFormProps): ReactElement {
  const { draft, hasOwnPreferences, onChange, onPreferences, onSearch } = props;
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const when = describePlanTime(draft.time);

  function setTime(time: PlanTime): void {
    setIsChoosingTime(false);
    onChange({ time });
  }

  return (
    <View style={styles.form}>
      <PlaceFields {...props} />
      <Row wrap>
        <Chip
          icon={Clock}
          label={when ?? 'Depart now'}
          selected={when !== null}
          aria-expanded={isChoosingTime}
          onPress={() => setIsChoosingTime(!isChoosingTime)}
        />
        <Chip
          icon={SlidersHorizontal}
          label="Preferences"
          selected={hasOwnPreferences}
          onPress={onPreferences}
        />
      </Row>
      {isChoosingTime && <TimeChoice time={draft.time} onChange={setTime} />}
      <Button label="Search" onPress={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.m } });
