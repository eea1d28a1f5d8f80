import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Hono } from 'hono';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readShapes } from './shapes';

async function indexShapes(regionDir: string): Promise<GeoJSONVT> {
  const extract = (await readdir(regionDir)).find(name => name.endsWith('.osm.pbf'));
  const features = extract ? await readShapes(join(regionDir, extract)) : [];

  return new GeoJSONVT({ type: 'FeatureCollection', features }, {});
}

/** Vector tiles for the browser's map, cut from the region's own extract when first asked for. */
export function mapRoutes(regionDir: string): Hono {
  let index: Promise<GeoJSONVT> | undefined;

  return new Hono().get('/:z{[0-9]+}/:x{[0-9]+}/:y{[0-9]+}', async context => {
    index ??= indexShapes(regionDir);
    const { z, x, y } = context.req.param();
    const shapes = (await index).getTile(Number(z), Number(x), Number(y));
    if (!shapes) return context.body(null, 204);

    return context.body(new Uint8Array(fromGeojsonVt({ shapes }, { version: 2, extent: 4096 })), {
      headers: { 'content-type': 'application/vnd.mapbox-vector-tile' },
    });
  });
}
