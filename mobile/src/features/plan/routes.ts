import type { Journey, Place } from '@halto/contract';
import type { PlanTime } from '../../store';
import type { Trail } from '../../whereabouts/trail';

/** The places of a search, under the names that the rider chose. */
export interface SearchPlaces {
  from: Place;
  via?: Place;
  to: Place;
}

export interface JourneySearch extends SearchPlaces, PlanTime {
  /** The rider is on the way to a shared vehicle, and needs no other to get there. */
  withoutSharedCar?: boolean;
}

export type PlanRoutes = {
  Plan: undefined;
  /** Opened by `usePlacePicker`. The title names the search field. */
  PlaceSearch: { title: string; stopsOnly?: boolean };
  Results: JourneySearch;
  /** The trail is what is known of a rider who is already under way. */
  JourneyDetail: { journey: Journey; places: JourneySearch; trail?: Trail };
  AnotherWay: { journey: Journey; search: JourneySearch; trail: Trail };
  JourneyMap: { journey: Journey };
};
