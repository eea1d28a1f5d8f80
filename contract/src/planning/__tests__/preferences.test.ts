import { expect, test } from 'vitest';
import { toHttpRequest } from '../../endpoint';
import { journeyQuerySchema, journeysApi } from '../journeys';
import {
  DEFAULT_PREFERENCES,
  DEFAULT_ROUTING_PREFERENCES,
  routingPreferencesOf,
  type RoutingPreferences,
} from '../preferences';

const places = { from: 'a', to: 'b' };

test.each<RoutingPreferences>([
  DEFAULT_ROUTING_PREFERENCES,
  { ...DEFAULT_ROUTING_PREFERENCES, modes: [], stepFree: true, walkSpeed: 'slow', maxTransfers: 0 },
])('every routing preference comes through the address of a search', preferences => {
  const query = { ...places, ...preferences };
  const { url } = toHttpRequest(journeysApi.plan, { query });

  const read = journeyQuerySchema.parse(Object.fromEntries(new URLSearchParams(url.split('?')[1])));

  expect(read).toEqual(query);
  expect(routingPreferencesOf(read)).toEqual(preferences);
});

test.each([
  { modes: 'bus,boat' },
  { stepFree: 'maybe' },
  { walkSpeed: 'run' },
  { maxTransfers: '6' },
  { maxTransfers: '' },
])('a search with %o is refused', field =>
  expect(journeyQuerySchema.safeParse({ ...places, ...field }).success).toBe(false),
);

test('a search takes the default for a missing preference, and none of the signals', () => {
  expect(routingPreferencesOf({})).toEqual(DEFAULT_ROUTING_PREFERENCES);
  expect(routingPreferencesOf(DEFAULT_PREFERENCES)).toEqual(DEFAULT_ROUTING_PREFERENCES);
});
