import type { Point } from '@halto/contract';
import type { MapFeature, MapNode, Tags } from './features';

export interface MapWay {
  tags: Tags;
  nodes: MapNode[];
}

/** The parts of a map that routing and place search draw on. */
export class OsmMap {
  ways: MapWay[] = [];
  barriers = new Map<number, Tags>();
  waters: Point[][] = [];
  features: MapFeature[] = [];

  add(feature: MapFeature): void {
    const { type, tags } = feature;
    if (type === 'node') {
      if ((tags.barrier ?? tags.kerb) || tags.highway === 'elevator' || tags.highway === 'steps')
        this.barriers.set(feature.node, tags);
    } else if (type === 'way') {
      if (tags.highway || tags.railway === 'platform' || tags.public_transport === 'platform')
        this.ways.push(...feature.lines.map(nodes => ({ tags, nodes })));
      const flows = tags.waterway === 'river' || tags.waterway === 'canal';
      if ((flows && !tags.tunnel) || tags.natural === 'coastline')
        this.waters.push(...feature.lines);
    }
    if (tags.type !== 'boundary' && (tags.name || tags['addr:housenumber'] || tags['addr:city']))
      this.features.push(feature);
  }
}
