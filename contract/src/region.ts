import { z } from 'zod';
import { instantSchema } from './basics';
import { endpoint } from './endpoint';
import { pointSchema } from './geo';

/** The publisher's own pages, in the order in which the app lists them. */
export const LEGAL_PAGES = ['imprint', 'privacy', 'terms', 'accessibility'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const regionSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  centre: pointSchema,
  now: instantSchema,
  /** The timetable's first and last service day. */
  timetable: z.object({ firstDay: z.iso.date(), lastDay: z.iso.date() }),
  credits: z.array(z.object({ name: z.string(), url: z.string().nullable() })),
  /** An https address for each page that there is. A region that an older app stored has none. */
  links: z.partialRecord(z.enum(LEGAL_PAGES), z.string()).optional(),
  onSale: z.object({ tickets: z.boolean(), monthlyTicket: z.boolean(), checkIn: z.boolean() }),
  /** Both need staff to answer. */
  offered: z.object({ chat: z.boolean(), taxiBusBooking: z.boolean() }),
});
export type Region = z.infer<typeof regionSchema>;

export const feedHealthSchema = z.object({
  id: z.string(),
  kind: z.enum(['realtime', 'gbfs']),
  up: z.boolean(),
  /** By the feed's own timestamp. */
  updatedAt: instantSchema.nullable(),
  /** The share of its updates that matched a run, or of its rows that could be read. */
  matchedShare: z.number().nullable(),
  /** How many trip updates of its last message were unreadable, malformed or about no known run. */
  skippedUpdates: z.int().optional(),
  problem: z.string().nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

const threadHealthSchema = z.object({
  pool: z.enum(['journeys', 'places']),
  wanted: z.int(),
  up: z.int(),
  /** Searches that wait for a thread. */
  waiting: z.int(),
});
export type ThreadHealth = z.infer<typeof threadHealthSchema>;

export const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['up', 'down']),
  timetable: z.object({
    /** Of the feed that runs out first. */
    lastDay: z.iso.date(),
    daysLeft: z.int(),
    /** A feed in which nothing ever runs has no last day. */
    feeds: z.array(
      z.object({
        file: z.string(),
        lastDay: z.iso.date().nullable(),
        daysLeft: z.int().nullable(),
      }),
    ),
    /** Why the files in the region's folder are not the ones in service. */
    problem: z.string().nullable(),
  }),
  feeds: z.array(feedHealthSchema),
  threads: z.array(threadHealthSchema),
});
export type Health = z.infer<typeof healthSchema>;

export const regionApi = {
  read: endpoint({
    method: 'get',
    path: '/region',
    summary: 'The region, its clock and what it offers',
    access: 'public',
    response: regionSchema,
  }),
  health: endpoint({
    method: 'get',
    path: '/health',
    summary: 'The state of the database, the timetable, the feeds and the threads',
    access: 'public',
    response: healthSchema,
  }),
};
