import { t, type Place } from '@halto/contract';
import { showToast } from '../../../components/ui';
import { useLocation, usePlacePicker } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { setPlanPlace, usePlanDraft, usePreferences, type PlanField } from '../../../store';
import { myLocation } from '../../../utils';
import type { PlanFormProps } from '../components/form/PlanForm';
import { atPosition } from '../utils/draft';
import { changedPreferences } from '../utils/searchWords';

export function usePlanForm(): PlanFormProps {
  const navigation = useAppNavigation();
  const pickPlace = usePlacePicker();
  const { permission, position, locate } = useLocation();
  const draft = atPosition(usePlanDraft(), position);

  async function pick(field: PlanField): Promise<Place | null> {
    const place = await pickPlace({ title: t(`journey.field.${field}`) });
    if (place) setPlanPlace(field, place);
    return place;
  }

  async function startHere(): Promise<void> {
    const found = await locate();
    if (found) setPlanPlace('from', myLocation(found));
    else showToast(t('common.noPosition'));
  }

  /** Asks for whichever end is still missing, instead of refusing. */
  async function search(): Promise<void> {
    const from = draft.from ?? (await pick('from'));
    const to = from && (draft.to ?? (await pick('to')));
    if (from && to)
      navigation.navigate('Results', { from, via: draft.via ?? undefined, to, ...draft.time });
  }

  return {
    draft,
    hasOwnPreferences: usePreferences(preferences => changedPreferences(preferences).length > 0),
    onChange: change => usePlanDraft.setState(change),
    onPick: pick,
    onUseMyLocation: permission === 'denied' ? undefined : startHere,
    onPreferences: () => navigation.navigate('Preferences'),
    onSearch: search,
  };
}
