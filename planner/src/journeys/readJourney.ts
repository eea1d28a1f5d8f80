import type { Journey } from '@halto/contract';
import { findApproaches } from './approaches';
import { traceDirectWay } from './direct';
import { directRequestOf, type World } from './errand';
import { decodeJourneyId, outdatedJourney } from './ids/journeyIds';
import { directJourney, timedJourney } from './legs/journeys';

export function readJourney(world: World, id: string): Journey {
  const recipe = decodeJourneyId(world.timetable, id);
  if (recipe.kind === 'rides')
    return timedJourney(world, null, { ...recipe, ridesBeforeVia: null }, 'full');

  const { errand } = recipe;
  if (recipe.kind === 'timed') {
    return timedJourney(
      world,
      { errand, approaches: findApproaches(world, errand) },
      recipe,
      'full',
    );
  }

  const way = traceDirectWay(world.streets, directRequestOf(errand), recipe.choice);
  if (!way) throw outdatedJourney();
  return directJourney(world, errand, way, recipe.start);
}
