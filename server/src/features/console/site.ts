import type { Context, Hono } from 'hono';
import type { Services } from '../../feature';
import { CONSOLE_PATH } from '../../http/consolePath';
import type { HttpEnvironment } from '../../http/environment';
import type { Auth } from '../auth';
import type { Chat } from '../chat';
import type { CheckIn } from '../checkin';
import type { Payments } from '../payments';
import type { Subscriptions } from '../subscriptions';
import type { TaxiBus } from '../taxibus';
import type { Tickets } from '../tickets';

export interface ConsoleDeps extends Services {
  auth: Auth;
  chat: Chat;
  checkIn: CheckIn;
  payments: Payments;
  subscriptions: Subscriptions;
  taxiBus: TaxiBus;
  tickets: Tickets;
}

export interface Site extends ConsoleDeps {
  /** A console page's path as the browser knows it, which starts with the path of PUBLIC_URL. */
  link(path: string, query?: Record<string, string>): string;
  /** "5 Jan 2027, 08:04" on the region's clocks. */
  time(instant: Date | string): string;
}

type ConsoleEnvironment = HttpEnvironment & { Variables: { staffEmail?: string } };

export type Pages = Hono<ConsoleEnvironment>;
export type PageContext = Context<ConsoleEnvironment>;

export function createSite(deps: ConsoleDeps): Site {
  const root = new URL(deps.settings.publicUrl + CONSOLE_PATH).pathname;
  const { timeZone } = deps.region;
  const times = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });

  return {
    ...deps,
    link: (path, query) => root + path + (query ? `?${new URLSearchParams(query)}` : ''),
    time: instant => times.format(new Date(instant)),
  };
}
