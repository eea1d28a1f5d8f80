import { expect, test } from 'vitest';
import { dataPath } from './realData';
import { loadReferenceRouter, readReferenceQueries } from './referenceQueries';

test.each(['rnv', 'nyc'])('matches all 300 reference arrivals of %s', async name => {
  const queries = await readReferenceQueries(dataPath('bench', name));
  const router = await loadReferenceRouter(dataPath('bench', name));

  expect(queries).toHaveLength(300);
  expect(queries.map(query => ({ ...query, arrival: router.earliestArrival(query) }))).toEqual(
    queries,
  );
});
