import type { Point } from '@halto/contract';
import { pointAt } from './grid';

export const DEMO_FEED_ID = 'lindach';
export const DEMO_TIME_ZONE = 'Europe/Berlin';

/** The door of Lindenstraße 14, a short walk from the Marktplatz. */
export const START_POSITION: Point = pointAt([-0.9, 0.17]);

/** `from` and `to` are names to type into the place search. */
export interface JourneyToTry {
  from: string;
  to: string;
  shows: string;
}

export const JOURNEYS_TO_TRY: JourneyToTry[] = [
  { from: 'Lindenstraße 14', to: 'Universität Nord', shows: 'Bus and train, with a transfer' },
  { from: 'Marktplatz', to: 'Oberried Kirche', shows: 'A taxi-bus to book' },
  { from: 'Hauptbahnhof', to: 'Seestadt', shows: 'Leaves the tariff area' },
];

export interface StationSite {
  id: string;
  name: string;
  address: string;
  position: Point;
}

function site(id: string, name: string, address: string, east: number, north: number): StationSite {
  return { id, name, address, position: pointAt([east, north]) };
}

export const CAR_STATION_SITES: StationSite[] = [
  site('theaterplatz', 'Theaterplatz', 'Theaterstraße 3', 1.5, 0.1),
  site('hauptbahnhof', 'Hauptbahnhof', 'Güterstraße 6', 0.83, 9.9),
  site('weststadt', 'Weststadt', 'Weststraße 14', -10.17, 0.1),
  site('suedstadt', 'Südstadt', 'Südstraße 23', 0.1, -8.83),
  site('technologiepark', 'Technologiepark', 'Zeppelinallee 39', 25.5, 3.1),
  site('campus', 'Campus', 'Campusallee 4', 22.5, 35.9),
];

export const BIKE_STATION_SITES: StationSite[] = [
  site('marktplatz', 'Marktplatz', 'Marktstraße 16', 0.1, 0.5),
  site('hauptbahnhof', 'Hauptbahnhof', 'Poststraße 3', -0.5, 9.9),
  site('stadtpark', 'Stadtpark', 'Schillerstraße 9', 5.43, 3.57),
  site('alte-bruecke', 'Alte Brücke', 'Südstraße 2', -0.1, -5.17),
  site('westbahnhof', 'Westbahnhof', 'Kasernenstraße 22', -13.9, 9.5),
  site('stadion', 'Stadion', 'Stadionstraße 43', 13.17, -11.9),
  site('klinik', 'Universitätsklinik', 'Klinikstraße 2', 13.83, 25.1),
  site('campus', 'Campus', 'Campusallee 2', 22.17, 35.9),
];
