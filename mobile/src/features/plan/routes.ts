import type { Journey, Place } from '@halto/contract';
import type { PlanTime } from '../../store';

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
  JourneyDetail: { journey: Journey; places: SearchPlaces };
  JourneyMap: { journey: Journey };
};
