import fc from 'fast-check';

// Uneven spacing keeps different ways from costing exactly the same.
const corner = fc
  .tuple(fc.nat(4), fc.nat(4))
  .map(([x, y]) => `${x * 300 + y * y * 7},${y * 300 + x * x * 11}`);
const tags = fc.constantFrom(
  '',
  '',
  'oneway=yes',
  'highway=steps',
  'highway=footway',
  'highway=primary',
  'waterway=river',
);
const way = fc
  .tuple(fc.uniqueArray(corner, { minLength: 2, maxLength: 4 }), tags)
  .map(parts => parts.flat().join(' '));
const barrier = fc
  .tuple(corner, fc.constantFrom('stile', 'bollard', 'fence'))
  .map(([node, kind]) => `${node} barrier=${kind}`);

/** Random lines for `mapOf`, within 1.4 km east and north of the middle. */
export const anyMap = fc
  .tuple(fc.array(way, { minLength: 3, maxLength: 25 }), fc.array(barrier, { maxLength: 3 }))
  .map(lines => lines.flat());
