import { journeysApi, type Journey, type JourneyPage, type JourneyQuery } from '@halto/contract';
import { call } from '../../../api';

export type Direction = 'earlier' | 'later';

/** The page that a search began with, and those opened from it, nearest first. */
export interface OpenPages extends Record<Direction, JourneyPage[]> {
  first: JourneyPage;
}

export function outermost(pages: OpenPages, direction: Direction): JourneyPage {
  return pages[direction][pages[direction].length - 1] ?? pages.first;
}

export async function withNextPage(
  pages: OpenPages,
  direction: Direction,
  query: JourneyQuery,
): Promise<OpenPages> {
  const cursor = outermost(pages, direction)[direction];
  if (cursor === null) return pages;

  const next = await call(journeysApi.plan, { query: { ...query, cursor } });
  return { ...pages, [direction]: [...pages[direction], next] };
}

/** Delays move journeys between pages, so a refresh follows fresh cursors as far as before. */
export async function readPages(
  query: JourneyQuery,
  before: OpenPages | undefined,
  signal: AbortSignal,
): Promise<OpenPages> {
  const first = await call(journeysApi.plan, { query }, signal);
  let pages: OpenPages = { first, earlier: [], later: [] };

  for (const direction of ['earlier', 'later'] as const) {
    for (let left = before?.[direction].length ?? 0; left > 0 && !signal.aborted; left--) {
      pages = await withNextPage(pages, direction, query);
    }
  }
  return pages;
}

/** Each journey once, in order of departure. */
export function journeysOf({ earlier, first, later }: OpenPages): Journey[] {
  const journeys = [...earlier, first, ...later].flatMap(page => page.journeys);
  const distinct = [...new Map(journeys.map(journey => [journey.id, journey])).values()];

  return distinct.sort((one, other) => Date.parse(one.departAt) - Date.parse(other.departAt));
}
