import type { Spot } from '../grid';
import { MAIN_TRACK, WALDHEIM_TRACK } from '../map/landscape';

export interface Line {
  name: string;
  kind: 'bus' | 'rail' | 'taxibus';
  color: string;
  /** A bus takes the roads between these stops and calls at all it passes. A train calls at these. */
  via: string;
  /** When the first run leaves each end, and the time after which none starts. */
  hours: readonly [outward: string, back: string, until: string];
  everyMinutes: number;
  rail?: { track: Spot[]; platforms: readonly [outward: string, back: string] };
  weekdaysOnly?: boolean;
  /** Runs with high-floor vehicles, which are not step-free. */
  highFloor?: 'all' | 'every other';
}

function bus(name: string, via: string, everyMinutes: number, hours: Line['hours']): Line {
  return { name, kind: 'bus', color: '7A2E9E', via, everyMinutes, hours };
}

function countryBus(name: string, via: string, hours: Line['hours']): Line {
  return { ...bus(name, via, 60, hours), color: '0F6E84' };
}

function nightBus(name: string, via: string, hours: Line['hours']): Line {
  return { ...bus(name, via, 30, hours), color: '1F2A5A' };
}

export const LINES: Line[] = [
  bus('4', 'Freibad > Südplatz > Hauptbahnhof > Messe > Berliner Platz > Technologiepark', 20, [
    '05:02',
    '05:10',
    '23:59',
  ]),
  bus('7', 'Westend > Marktplatz > Technologiepark', 20, ['05:28', '05:35', '22:00']),
  {
    ...bus('9', 'Tierpark > Brauerei > Hauptbahnhof > Marktplatz', 30, ['06:04', '06:12', '22:00']),
    highFloor: 'all',
  },
  bus('12', 'Sportpark > Berliner Platz > Marktplatz > Hauptbahnhof > Klinikum', 15, [
    '04:58',
    '05:04',
    '23:59',
  ]),
  bus(
    '15',
    'Südplatz > Kaiserplatz > Brauerei > Europaplatz > Berliner Platz > Ruderclub > Südplatz',
    30,
    ['05:45', '05:58', '21:00'],
  ),
  bus('21', 'Wasserturm > Hauptbahnhof > Südfriedhof', 20, ['05:01', '05:12', '23:30']),
  {
    ...bus(
      '24',
      'Eisenbahnersiedlung > Goetheplatz > Westtor > Theater > Rosengarten > Ostbahnhof',
      30,
      ['05:50', '06:06', '21:00'],
    ),
    highFloor: 'every other',
  },
  bus('33', 'Theater > Rosengarten > Messe > Forschungszentrum', 30, ['05:16', '05:27', '23:30']),
  { ...bus('36', 'Hauptbahnhof > Am Forst', 30, ['06:10', '06:25', '20:00']), weekdaysOnly: true },
  countryBus('51', 'Hauptbahnhof > Marktplatz > Eschenau Rathaus', ['05:35', '05:20', '22:00']),
  {
    ...countryBus('52', 'Hauptbahnhof > Steinbach Dorfplatz', ['05:40', '05:25', '23:00']),
    highFloor: 'every other',
  },
  countryBus('53', 'Hauptbahnhof > Messe > Berliner Platz > Rosenau Strandbad', [
    '06:10',
    '05:32',
    '22:00',
  ]),
  countryBus('54', 'Technologiepark > Mühlhausen Kirche', ['06:22', '05:55', '21:00']),
  countryBus('55', 'Campus > Waldheim Therme', ['06:35', '06:05', '21:00']),
  nightBus('N 1', 'Südfriedhof > Hauptbahnhof > Forschungszentrum', ['24:00', '24:10', '28:59']),
  nightBus('N 2', 'Westend > Marktplatz > Technologiepark', ['24:05', '24:15', '28:59']),
  {
    name: 'S 2',
    kind: 'rail',
    color: '0B7A4B',
    via: 'Eschenau Bahnhof > Weiler Bahnhof > Westbahnhof > Hauptbahnhof > Ostbahnhof > Gartenstadt Bahnhof > Campus > Birkenfeld Bahnhof > Waldheim',
    hours: ['04:52', '04:58', '24:10'],
    everyMinutes: 15,
    rail: { track: WALDHEIM_TRACK, platforms: ['2', '1'] },
  },
  {
    name: 'RE 1',
    kind: 'rail',
    color: 'B4232A',
    via: 'Bergen > Eschenau Bahnhof > Hauptbahnhof > Mühlhausen Bahnhof > Seestadt',
    hours: ['04:47', '04:46', '24:20'],
    everyMinutes: 30,
    rail: { track: MAIN_TRACK, platforms: ['4', '3'] },
  },
  {
    name: 'T 71',
    kind: 'taxibus',
    color: '9A4A06',
    via: 'Mühlhausen Bahnhof > Oberried Kirche > Campus',
    hours: ['05:46', '05:20', '24:59'],
    everyMinutes: 60,
  },
];
