import { isRide, t, type Leg } from '@halto/contract';
import type { ReactElement } from 'react';
import { describeTime, LineBadge, LiveTime, modeIcon } from '../../../components/common';
import { List, ListRow, Section } from '../../../components/ui';
import {
  aloud,
  cancellationLabel,
  describeService,
  describeStep,
  dotted,
  formatDistance,
  formatDuration,
  legMinutes,
} from '../../../utils';
import type { Whereabouts } from '../../../whereabouts';
import { departurePlatform, describeWay } from '../utils/words';

function noteOn(ride: Leg, isLost: boolean): string {
  if (isLost) return ride.cancelled ? cancellationLabel(ride) : t('companion.next.lost');
  if (ride.staySeated) return t('journey.staySeated');
  return dotted(departurePlatform(ride), ride.bookingRequired && t('journey.onlyWhenBooked'));
}

interface RideRowProps {
  ride: Leg;
  isLost: boolean;
  isCurrent: boolean;
}

function RideRow({ ride, isLost, isCurrent }: RideRowProps): ReactElement {
  const time = { planned: ride.plannedDep, live: ride.liveDep, event: 'departure' } as const;

  return (
    <ListRow
      aria-label={aloud(() => [describeService(ride), noteOn(ride, isLost), describeTime(time)])}
      leading={<LineBadge ride={ride} />}
      title={t('journey.direction', { direction: ride.direction ?? ride.to.name })}
      subtitle={noteOn(ride, isLost)}
      trailing={<LiveTime {...time} cancelled={isLost} isCurrent={isCurrent} />}
    />
  );
}

interface WhatComesNextProps {
  whereabouts: Whereabouts;
  isCurrent: boolean;
}

/** The turns of the current walk, for a rider with no position or no voice, and the legs after it. */
export function WhatComesNext({ whereabouts, isCurrent }: WhatComesNextProps): ReactElement | null {
  const { journey, state, stage, ride, lost } = whereabouts;
  if (state === 'leftBehind' || (lost && lost === ride)) return null;

  const steps = stage.kind === 'street' ? (stage.leg.steps ?? []) : [];
  const later = journey.legs.slice(stage.leg.index + 1, lost && lost.index + 1);

  return (
    <>
      {steps.length > 1 && (
        <Section title={t('companion.next.steps')}>
          <List>
            {steps.map((step, index) => (
              <ListRow
                key={index}
                title={describeStep(step)}
                trailing={formatDistance(step.distanceMetres)}
              />
            ))}
          </List>
        </Section>
      )}
      {later.length > 0 && (
        <Section title={t('companion.next.legs')}>
          <List>
            {later.map(leg =>
              isRide(leg) ? (
                <RideRow key={leg.index} ride={leg} isLost={leg === lost} isCurrent={isCurrent} />
              ) : (
                <ListRow
                  key={leg.index}
                  icon={modeIcon(leg)}
                  title={describeWay(journey.legs, leg)}
                  trailing={formatDuration(legMinutes(leg))}
                />
              ),
            )}
          </List>
        </Section>
      )}
    </>
  );
}
