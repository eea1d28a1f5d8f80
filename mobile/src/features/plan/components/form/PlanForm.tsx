import { t } from '@halto/contract';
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
      <PlaceField
        label={t('journey.field.from')}
        place={from}
        prompt={t('plan.form.chooseStart')}
        onPress={() => onPick('from')}
      >
        {onUseMyLocation && (
          <IconButton
            icon={LocateFixed}
            label={t('plan.form.useMyLocation')}
            color="primary"
            onPress={onUseMyLocation}
          />
        )}
      </PlaceField>
      <PlaceField
        label={via ? t('journey.field.via') : t('plan.form.optionalVia')}
        place={via}
        prompt={t('plan.form.chooseVia')}
        onPress={() => onPick('via')}
      >
        <IconButton
          icon={via ? X : Plus}
          label={via ? t('plan.form.removeVia') : t('plan.form.addVia')}
          color="textSecondary"
          onPress={() => (via ? onChange({ via: null }) : onPick('via'))}
        />
      </PlaceField>
      <PlaceField
        label={t('journey.field.to')}
        place={to}
        prompt={t('plan.form.chooseDestination')}
        onPress={() => onPick('to')}
      >
        <IconButton
          icon={ArrowUpDown}
          label={t('plan.form.swap')}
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
          label={when ?? t('plan.form.departNow')}
          selected={when !== null}
          aria-expanded={isChoosingTime}
          onPress={() => setIsChoosingTime(!isChoosingTime)}
        />
        <Chip
          icon={SlidersHorizontal}
          label={t('preferences.title')}
          selected={hasOwnPreferences}
          onPress={onPreferences}
        />
      </Row>
      {isChoosingTime && <TimeChoice time={draft.time} onChange={setTime} />}
      <Button label={t('plan.form.search')} onPress={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.m } });
