import type { Health } from '@halto/contract';
import { formatInTimeZone } from 'date-fns-tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import type { Database } from '../../db/database';
import type { Feature, Services } from '../../feature';

export const DATABASE_TIMEOUT_MS = 1500;

/** Never fails: a server that can still plan must stay in its load balancer. */
export async function checkHealth(services: Services, features: Feature[]): Promise<Health> {
  const databaseUp = await databaseAnswers(services.db);
  const timetable = timetableHealth(services);
  const feeds = features.flatMap(feature => feature.feedHealth?.() ?? []);
  const threads = features.flatMap(feature => feature.threadHealth?.() ?? []);

  const allWell =
    databaseUp &&
    timetable.problem === null &&
    timetable.feeds.every(({ daysLeft }) => daysLeft !== null && daysLeft >= 0) &&
    feeds.every(feed => feed.up) &&
    threads.every(pool => pool.up === pool.wanted);

  return {
    status: allWell ? 'ok' : 'degraded',
    database: databaseUp ? 'up' : 'down',
    timetable,
    feeds,
    threads,
  };
}

function databaseAnswers(db: Database): Promise<boolean> {
  return pTimeout(db.execute(sql`select 1`), { milliseconds: DATABASE_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

function timetableHealth({ region, clock, regionProblem }: Services): Health['timetable'] {
  const today = parseISO(formatInTimeZone(clock.now(), region.timeZone, 'yyyy-MM-dd'));
  const daysUntil = (day: string): number => differenceInCalendarDays(parseISO(day), today);
  const [firstEnd = region.lastDay] = region.feeds.flatMap(feed => feed.lastDay ?? []).sort();

  return {
    lastDay: firstEnd,
    daysLeft: daysUntil(firstEnd),
    feeds: region.feeds.map(({ zip, lastDay }) => ({
      file: zip,
      lastDay,
      daysLeft: lastDay === null ? null : daysUntil(lastDay),
    })),
    problem: regionProblem?.() ?? null,
  };
}
