import type { BoundingBox } from '@halto/contract';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Hono } from 'hono';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readShapes, type ShapeFinder } from './shapes';

/** A line just outside a tile is wide enough to show in it. */
const TILE_MARGIN = 1 / 64;
const PATIENCE_MS = 5000;

async function indexShapes(regionDir: string): Promise<ShapeFinder> {
  const extract = (await readdir(regionDir)).find(name => /^[^.].*\.pbf$/i.test(name));
  if (!extract) return () => [];

  const notice = setTimeout(console.log, PATIENCE_MS, `The map appears once ${extract} is read.`);
  return readShapes(join(regionDir, extract)).finally(() => clearTimeout(notice));
}

/** https://wiki.openstreetmap.org/wiki/Slippy_map_tilenames */
function boxOfTile(zoom: number, x: number, y: number): BoundingBox {
  const lon = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) / Math.PI;

  return [
    lon(x - TILE_MARGIN),
    lat(y + 1 + TILE_MARGIN),
    lon(x + 1 + TILE_MARGIN),
    lat(y - TILE_MARGIN),
  ];
}

/** Vector tiles for the browser's map, cut from the region's own extract when first asked for. */
export function mapRoutes(regionDir: string): Hono {
  let index: Promise<ShapeFinder> | undefined;

  return new Hono().get('/:z{[0-9]+}/:x{[0-9]+}/:y{[0-9]+}', async context => {
    index ??= indexShapes(regionDir);
    const [z, x, y] = (['z', 'x', 'y'] as const).map(name => Number(context.req.param(name)));
    const features = (await index)(boxOfTile(z, x, y), z);

    const tiles = new GeoJSONVT({ type: 'FeatureCollection', features }, { indexMaxZoom: 0 });
    const shapes = tiles.getTile(z, x, y);
    if (!shapes) return context.body(null, 204);

    return context.body(new Uint8Array(fromGeojsonVt({ shapes }, { version: 2, extent: 4096 })), {
      headers: { 'content-type': 'application/vnd.mapbox-vector-tile' },
    });
  });
}
