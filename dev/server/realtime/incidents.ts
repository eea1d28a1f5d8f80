import type { Trip } from '../../demo-region/network/trips';
import { chance } from '../../demo-region/random';

export interface Incident {
  delayMinutes: number;
  cancelled?: boolean;
  skippedStop?: string;
  newPlatform?: { stop: string; code: string };
}

export const ON_TIME: Incident = { delayMinutes: 0 };

export const NOTICES = [
  {
    id: 'roadworks-poststrasse',
    title: { en: 'Bus 21 does not stop at Hauptpost', de: 'Bus 21 hält nicht an der Hauptpost' },
    text: {
      en: 'The stop is too short for articulated buses during roadworks. Use Arbeitsagentur or Hauptbahnhof instead.',
      de: 'Wegen Bauarbeiten ist die Haltestelle zu kurz für Gelenkbusse. Bitte nutzen Sie die Haltestellen Arbeitsagentur oder Hauptbahnhof.',
    },
    about: { routeId: '21' },
    severity: 'WARNING',
    url: 'https://example.org/roadworks',
  },
  {
    id: 'ticket-machine-ostbahnhof',
    title: {
      en: 'Ticket machine out of order at Ostbahnhof',
      de: 'Ticketautomat am Ostbahnhof außer Betrieb',
    },
    text: {
      en: 'Please buy your ticket in the app before you board.',
      de: 'Bitte kaufen Sie Ihr Ticket vor dem Einsteigen in der App.',
    },
    about: { stopId: 'ostbahnhof' },
    severity: 'INFO',
    url: null,
  },
] as const;

/** By trip id, so that the Hauptbahnhof's board shows some of each kind at any hour of the day. */
const REGULAR_INCIDENTS: [RegExp, Incident][] = [
  [/^(12-0-\d\d58|S2-0-\d\d07)$/, ON_TIME],
  [/^(4-0-\d\d42|12-0-\d\d13|N1-0-\d\d30)$/, { delayMinutes: 3 }],
  [/^S2-1-\d\d58$/, { delayMinutes: 0, cancelled: true }],
  [/^RE1-0-\d\d47$/, { delayMinutes: 1, newPlatform: { stop: 'hauptbahnhof', code: '1' } }],
];

/** Most runs are on time, some a little late and a few very. */
const USUAL_DELAYS = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 2, 2, 4, 6];

/** What befalls a trip on an ordinary day. It is the same on every day. */
export function everydayIncident({ id, course }: Trip): Incident {
  const regular = REGULAR_INCIDENTS.find(([pattern]) => pattern.test(id));
  if (regular) return regular[1];

  return {
    delayMinutes: USUAL_DELAYS[Math.floor(chance(id) * USUAL_DELAYS.length)],
    skippedStop: course.routeId === '21' ? 'hauptpost' : undefined,
  };
}
