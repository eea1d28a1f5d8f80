import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedHealth, Health } from '@halto/contract';
import { formatInTimeZone } from 'date-fns-tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { Services } from '../../feature';

const DATABASE_PATIENCE_MS = 1500;

function databaseAnswers(db: Database): Promise<boolean> {
  const answered = db.execute(sql`select 1`).then(
    () => true,
    () => false,
  );
  return Promise.race([answered, sleep(DATABASE_PATIENCE_MS, false, { ref: false })]);
}

/** Never fails: a server that can still plan must stay in its load balancer. */
export async function checkHealth(
  { db, region, clock }: Services,
  feeds: FeedHealth[],
): Promise<Health> {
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
