import type { Journey, Place } from '@halto/contract';

/** The places of a search, under the names that the rider chose. */
export interface SearchPlaces {
  from: Place;
  via?: Place;
  to: Place;
}

export interface JourneySearch extends SearchPlaces {
  /** Now, if left out. */
  at?: string;
  arriveBy?: boolean;
}

export type PlanRoutes = {
  Plan: undefined;
  /** Opened by `usePlacePicker`. The title names the search field. */
  PlaceSearch: { title: string; stopsOnly?: boolean };
  Results: JourneySearch;
  JourneyDetail: { journey: Journey; places: SearchPlaces };
  JourneyMap: { journey: Journey };
};
