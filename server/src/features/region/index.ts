import { regionApi, type FeedHealth, type Health, type Region } from '@halto/contract';
import { formatInTimeZone } from 'date-fns-tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import type { Database } from '../../db/database';
import type { Services } from '../../feature';
import type { Api } from '../../http/api';

const DATABASE_TIMEOUT_MS = 1500;

function databaseAnswers(db: Database): Promise<boolean> {
  return pTimeout(db.execute(sql`select 1`), { milliseconds: DATABASE_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

/** Never fails: a server that can still plan must stay in its load balancer. */
async function checkHealth({ db, region, clock }: Services, feeds: FeedHealth[]): Promise<Health> {
  const databaseUp = await databaseAnswers(db);

  const today = formatInTimeZone(clock.now(), region.timeZone, 'yyyy-MM-dd');
  const daysLeft = differenceInCalendarDays(parseISO(region.lastDay), parseISO(today));
  const allWell = databaseUp && daysLeft >= 0 && feeds.every(feed => feed.up);

  return {
    status: allWell ? 'ok' : 'degraded',
    database: databaseUp ? 'up' : 'down',
    timetable: { lastDay: region.lastDay, daysLeft },
    feeds,
  };
}

interface RegionDeps extends Services {
  onSale: Region['onSale'];
  feedHealth(): FeedHealth[];
}

function describeRegion({ region, clock, settings, onSale }: RegionDeps): Region {
  const hasStaff = settings.staffEmails.length > 0;

  return {
    name: region.name,
    timeZone: region.timeZone,
    centre: region.centre,
    now: clock.now().toISOString(),
    timetable: { firstDay: region.firstDay, lastDay: region.lastDay },
    credits: region.credits,
    onSale,
    offered: { chat: hasStaff, taxiBusBooking: hasStaff },
  };
}

export function serveRegion(api: Api, deps: RegionDeps): void {
  api.serve(regionApi.read, () => describeRegion(deps));
  api.serve(regionApi.health, () => checkHealth(deps, deps.feedHealth()));
}
