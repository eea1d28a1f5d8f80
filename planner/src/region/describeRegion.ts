import { LEGAL_PAGES } from '@halto/contract';
import { tariffZoneOf } from '../fares';
import type { LoadedRegion } from './loadRegion';
import { describeSkipped, type FeedReport } from './report';

/** What an import found and skipped, for whoever runs the server. */
export function describeRegion(region: LoadedRegion): string {
  const { timetable, config, feeds } = region;
  const served = timetable.groups.filter(group => group.callCount > 0);
  const skipped = feeds.flatMap(describeSkipped);

  const facts = [
    ...feeds.map(feed => [feed.zip, describeFeed(feed)]),
    ['Timetable', `${region.firstDay} to ${region.lastDay}, ${region.timeZone}`],
    [
      'Network',
      counts({
        'stop group': served.length,
        run: timetable.runs.start.length,
        'transfer walk': timetable.footpaths.to.length,
      }),
    ],
    ['Map', region.mapFile ?? 'none, so walks are estimates and only stops can be searched for'],
    ['Tariff', describeTariff(region)],
    [
      'Live data',
      counts({ 'realtime feed': config.realtime.length, 'GBFS system': config.gbfs.length }),
    ],
    ['Credits', region.credits.map(credit => credit.name).join('; ')],
    ['Links', LEGAL_PAGES.filter(page => config.links[page]).join(', ') || 'none'],
  ];
  const width = Math.max(...facts.map(([label]) => label.length));

  return [
    region.name,
    ...facts.map(([label, fact]) => `  ${label.padEnd(width)}  ${fact}`),
    '',
    skipped.length === 0 ? 'Nothing was skipped.' : 'Skipped',
    ...skipped.map(line => `  ${line}`),
  ].join('\n');
}

function describeFeed({ stops, routes, trips, stopTimes, lastDay }: FeedReport): string {
  const size = counts({ stop: stops, route: routes, trip: trips, 'stop time': stopTimes });
  return lastDay === null ? `${size}; never runs` : `${size}; last day ${lastDay}`;
}

function describeTariff({ tariff, timetable: { stops } }: LoadedRegion): string {
  if (!tariff) return 'none, so journeys have no fare';
  if (tariff.zones.length === 0) return 'no zones, so it holds at every stop';

  const inside = stops.flatMap(({ zone }) => tariffZoneOf(tariff, zone) ?? []);
  const empty = tariff.zones.filter(zone => !inside.includes(zone));
  const coverage = `${counts({ zone: tariff.zones.length })}, with ${inside.length.toLocaleString('en')} of ${counts({ stop: stops.length })}`;

  return empty.length === 0 ? coverage : `${coverage}; no stop lies in ${empty.join(', ')}`;
}

function counts(things: Record<string, number>): string {
  return Object.entries(things)
    .map(([thing, count]) => `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`)
    .join(', ');
}
