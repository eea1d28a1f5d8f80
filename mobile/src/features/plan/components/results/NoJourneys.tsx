import { t } from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { Banner, Button, EmptyState, Section, Text } from '../../../../components/ui';
import type { FoundJourneys } from '../../hooks/useJourneySearch';
import type { CardContext } from './JourneyCard';
import { ResultCard } from './ResultCard';

type Remedy = 'places' | 'time' | 'preferences' | 'withoutVia' | 'fromNow';

/** What may help against each cause, the likeliest first. */
const REMEDIES: Partial<Record<string, Remedy[]>> = {
  same_place: ['places'],
  outside_region: ['places'],
  outside_timetable: ['time'],
  preferences: ['preferences', 'withoutVia'],
  too_many_transfers: ['withoutVia', 'places'],
  no_ride_needed: ['preferences', 'places'],
};
const USUAL_REMEDIES: Remedy[] = ['withoutVia', 'time', 'places'];

interface NoJourneysProps extends Omit<CardContext, 'now'> {
  found: FoundJourneys;
  /** Undefined where one does not apply to this search. */
  remedies: Record<Remedy, (() => void) | undefined>;
}

/** Why a search found no ride to take, and what to do about it. */
export function NoJourneys({ found, remedies, ...card }: NoJourneysProps): ReactElement | null {
  const { emptyReason, soonest, walkFirst } = found;
  const buttons = (names: Remedy[]): ReactElement[] =>
    names
      .flatMap(name =>
        remedies[name] ? { label: t(`plan.results.remedy.${name}`), onPress: remedies[name] } : [],
      )
      .map((button, index) => (
        <Button
          key={button.label}
          {...button}
          compact
          variant={index === 0 ? 'secondary' : 'link'}
        />
      ));

  // The soonest also comes with a page on which every journey is cancelled.
  if (soonest || emptyReason?.code === 'too_late') {
    return (
      <>
        <Banner
          tone="warning"
          icon={ClockAlert}
          title={t('plan.results.tooLate')}
          message={emptyReason?.message ?? t('plan.results.allCancelled')}
        />
        {soonest && (
          <Section title={t('plan.results.soonest')}>
            <ResultCard journey={soonest} {...card} />
          </Section>
        )}
        {buttons(['fromNow'])}
      </>
    );
  }

  if (!emptyReason) return null;

  const { code, message } = emptyReason;
  // The walk has its card above, and is all that the rider needs.
  if (walkFirst && code === 'no_ride_needed') {
    return (
      <Text variant="caption" centred>
        {message}
      </Text>
    );
  }

  return (
    <EmptyState
      icon={code === 'outside_timetable' ? CalendarX : RouteOff}
      title={t('plan.results.none')}
      message={message}
    >
      {buttons(REMEDIES[code] ?? USUAL_REMEDIES)}
    </EmptyState>
  );
}
