import { Columns } from './columns';
import type { Feed } from './feed';
import { LAST_SEQUENCE } from './field';
import { table, type Table } from './table';

export function shapeTable(feed: Feed): Table {
  const indexes = new Map<string, number>();
  const points = new Columns(rows => ({
    shape: new Int32Array(rows),
    sequence: new Uint32Array(rows),
    lat: new Float64Array(rows),
    lon: new Float64Array(rows),
  }));

  return table({
    file: 'shapes.txt',
    required: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
    optional: [],
    read(row) {
      const id = row.shape_id.id();
      const sequence = row.shape_pt_sequence.integer(LAST_SEQUENCE);
      const lat = row.shape_pt_lat.degrees(90);
      const lon = row.shape_pt_lon.degrees(180);

      const shape = indexes.get(id) ?? indexes.size;
      if (shape === indexes.size) indexes.set(id, shape);

      const point = points.addRow();
      points.arrays.shape[point] = shape;
      points.arrays.sequence[point] = sequence;
      points.arrays.lat[point] = lat;
      points.arrays.lon[point] = lon;
    },
    finish() {
      const { shape, sequence, lat, lon } = points.arrays;
      const starts = points.sort(shape, sequence, indexes.size);

      for (const [id, index] of indexes) {
        const range = [starts[index], starts[index + 1]];
        feed.shapes.set(id, { lat: lat.subarray(...range), lon: lon.subarray(...range) });
      }
    },
  });
}
