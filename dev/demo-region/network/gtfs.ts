import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { toZonedTime } from 'date-fns-tz';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { pointAt } from '../grid';
import { DEMO_TIME_ZONE } from '../landmarks';
import { settlementAt } from '../map/settlements';
import { COURSES, type Course, type Platform } from './courses';
import { isStepFree, STOPS, type Stop } from './stops';
import { clockTime, TRIPS, type Trip } from './trips';

type Row = Record<string, string | number>;

const PUBLISHER = { name: 'Verkehrsverbund Lindach', url: 'https://lindach.example.org' };
const ROUTE_TYPES = { bus: 3, rail: 2, taxibus: 715 };
const MUST_BOOK = 2;
const DAYS_BEFORE = 35;
const DAYS_AFTER = 400;
/** A fixed time for the zip's entries keeps its bytes the same from run to run. */
const PACKED_AT = '2020-01-01T12:00:00';

function yesOrNo(value: boolean | null): number {
  if (value === null) return 0;
  return value ? 1 : 2;
}

function stationRow(stop: Stop): Row {
  const { lat, lon } = pointAt(stop.spot);
  return {
    stop_id: stop.id,
    stop_name: stop.name,
    stop_lat: lat,
    stop_lon: lon,
    zone_id: settlementAt(stop.spot).zone,
    location_type: 1,
    parent_station: '',
    platform_code: '',
    wheelchair_boarding: yesOrNo(isStepFree(stop)),
  };
}

function platformRow({ id, stop, code, position }: Platform): Row {
  return {
    ...stationRow(stop),
    stop_id: id,
    stop_lat: position.lat,
    stop_lon: position.lon,
    location_type: 0,
    parent_station: stop.id,
    platform_code: code,
  };
}

function stopRows(): Row[] {
  const calls = COURSES.flatMap(course => course.calls);
  const platforms = new Map(calls.map(({ platform }) => [platform.id, platform]));
  return [...STOPS.map(stationRow), ...[...platforms.values()].map(platformRow)];
}

function routeRow({ routeId, line, calls, headsign }: Course): Row {
  return {
    route_id: routeId,
    agency_id: 'vvl',
    route_short_name: line.name,
    route_long_name: `${calls[0].platform.stop.name} – ${headsign}`,
    route_type: ROUTE_TYPES[line.kind],
    route_color: line.color,
    route_text_color: 'FFFFFF',
  };
}

function tripRow({ id, course, stepFree }: Trip): Row {
  return {
    route_id: course.routeId,
    service_id: course.line.weekdaysOnly ? 'weekdays' : 'daily',
    trip_id: id,
    trip_headsign: course.headsign,
    direction_id: course.direction,
    shape_id: course.id,
    wheelchair_accessible: yesOrNo(stepFree),
    bikes_allowed: yesOrNo(course.line.kind !== 'bus'),
  };
}

function stopTimeRows({ id, course, start }: Trip): Row[] {
  const boarding = course.line.kind === 'taxibus' ? MUST_BOOK : 0;
  return course.calls.map(call => ({
    trip_id: id,
    arrival_time: `${clockTime(start + call.arrival)}:00`,
    departure_time: `${clockTime(start + call.departure)}:00`,
    stop_id: call.platform.id,
    stop_sequence: call.sequence,
    pickup_type: boarding,
    drop_off_type: boarding,
    shape_dist_traveled: call.metres,
  }));
}

function shapeRows({ id, shape }: Course): Row[] {
  return shape.map(({ lat, lon, metres }, index) => ({
    shape_id: id,
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index,
    shape_dist_traveled: metres,
  }));
}

function calendarRows(today: Date): Row[] {
  const day = (offset: number): string =>
    format(addDays(toZonedTime(today, DEMO_TIME_ZONE), offset), 'yyyyMMdd');
  const weekdays = { monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1 };
  const period = { start_date: day(-DAYS_BEFORE), end_date: day(DAYS_AFTER) };

  return [
    { service_id: 'daily', ...weekdays, saturday: 1, sunday: 1, ...period },
    { service_id: 'weekdays', ...weekdays, saturday: 0, sunday: 0, ...period },
  ];
}

export function demoGtfs(today: Date): Uint8Array {
  const { name, url } = PUBLISHER;
  const tables: Record<string, Row[]> = {
    agency: [
      { agency_id: 'vvl', agency_name: name, agency_url: url, agency_timezone: DEMO_TIME_ZONE },
    ],
    feed_info: [{ feed_publisher_name: name, feed_publisher_url: url, feed_lang: 'de' }],
    calendar: calendarRows(today),
    stops: stopRows(),
    routes: COURSES.filter(course => course.direction === 0).map(routeRow),
    trips: TRIPS.map(tripRow),
    stop_times: TRIPS.flatMap(stopTimeRows),
    shapes: COURSES.flatMap(shapeRows),
  };

  const files = Object.entries(tables).map(([table, rows]) => [
    `${table}.txt`,
    strToU8(Papa.unparse(rows)),
  ]);
  return zipSync(Object.fromEntries(files), { mtime: PACKED_AT });
}
