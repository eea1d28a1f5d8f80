import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STREET_PROFILES } from '..';
import { Goal } from '../Goal';
import { CLOSED, NONE, type StreetGraph } from '../network';
import { WaySearch } from '../WaySearch';
import { mapOf } from './tinyMap';
import { anyMap } from './anyMap';

/** Bellman and Ford's plain method. */
function cheapestFrom(
  { arcEnd, arcTwin, junctionX }: StreetGraph,
  arcCost: Int32Array,
  origin: number,
) {
  const costs = Array.from(junctionX, (_, junction): number =>
    junction === origin ? 0 : Infinity,
  );
  for (let round = 0; round < costs.length; round++) {
    arcCost.forEach((cost, arc) => {
      if (cost !== CLOSED)
        costs[arcEnd[arc]] = Math.min(costs[arcEnd[arc]], costs[arcEnd[arcTwin[arc]]] + cost);
    });
  }
  return costs;
}

test('on any map, the search finds the cheapest way between junctions of one island', () => {
  fc.assert(
    fc.property(anyMap, fc.constantFrom(...STREET_PROFILES), (lines, profile) => {
      const { graph } = mapOf('0,0 300,11', ...lines);
      const [origin, ...targets] = Array.from(graph.edgeArc, (arc, edge) => ({
        anchor: { edge, along: graph.arcLength[arc], gap: 0, opening: NONE },
        junction: graph.arcEnd[arc],
      })).filter(({ anchor }) => anchor.along > 0);
      const expected = cheapestFrom(graph, graph.arcCost[profile], origin.junction);

      const search = new WaySearch(graph);
      search.start(origin.anchor, profile, 'leaving', null);
      for (const { anchor, junction } of targets) {
        const joined = graph.island[profile][junction] === graph.island[profile][origin.junction];
        expect(search.wayTo(anchor, Infinity)?.cost).toBe(joined ? expected[junction] : undefined);
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('on any map, heading for a goal finds as cheap a way as searching all round', () => {
  fc.assert(
    fc.property(anyMap, fc.constantFrom(...STREET_PROFILES), (lines, profile) => {
      const { graph } = mapOf('0,0 300,11', ...lines);
      const search = new WaySearch(graph);
      const origin = { edge: 0, along: 0, gap: 0, opening: NONE };

      graph.edgeArc.forEach((arc, edge) => {
        const target = { ...origin, edge, along: graph.arcLength[arc] };
        const spot = {
          x: graph.junctionX[graph.arcEnd[arc]],
          y: graph.junctionY[graph.arcEnd[arc]],
        };
        const [aimed, plain] = [new Goal(graph, profile, spot, target), null].map(goal => {
          search.start(origin, profile, 'leaving', goal);
          return search.wayTo(target, Infinity)?.cost;
        });
        expect(aimed).toBe(plain);
      });
    }),
  );
});
