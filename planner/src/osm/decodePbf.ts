import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import type { OsmElement } from './osmMap';

/** A cause that is more precise than "damaged". It continues a sentence about the file. */
export class MapFault extends Error {}

// Limits and field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const KNOWN_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);
const FIELD = { group: 2, denseNodes: 2, nodeIds: 1, nodeTags: 10 };
const ELEMENT_ORDER = { node: 0, way: 1, relation: 2 };

interface FileHeader {
  required_features: string[];
}

/** The elements of an .osm.pbf, unpacked one block at a time as they are asked for. */
export async function decodePbf(bytes: Buffer): Promise<Iterable<OsmElement>> {
  const splitter = new OSMTransform({ writeRaw: true });
  // Piping would turn the parser's errors into uncaught ones, since it throws them as it reads.
  splitter.end(bytes);

  const [[header], ...blocks] = (await splitter.toArray()) as [[FileHeader], ...Buffer[]];
  const unknown = header.required_features.find(feature => !KNOWN_FEATURES.has(feature));
  if (unknown !== undefined) throw new MapFault(`uses "${unknown}", which Halto cannot read`);

  return elementsOf(blocks, splitter);
}

function* elementsOf(blocks: Buffer[], splitter: OSMTransform): Generator<OsmElement> {
  let section = ELEMENT_ORDER.node;

  for (const packed of blocks) {
    const block = inflateSync(packed, { maxOutputLength: MAX_BLOCK_BYTES });
    checkNodeTags(block);

    for (const element of parse(block, splitter) as OsmElement[]) {
      if (ELEMENT_ORDER[element.type] < section) {
        throw new MapFault('is not sorted into nodes, ways and relations; "osmium sort" does that');
      }
      if (
        element.type === 'node' &&
        !(Math.abs(element.lat) <= 90 && Math.abs(element.lon) <= 180)
      ) {
        throw new MapFault(`puts node ${element.id} outside the globe`);
      }

      section = ELEMENT_ORDER[element.type];
      yield element;
    }
  }
}

/** Each node's tags end with a zero. The parser would look for a missing one for ever. */
function checkNodeTags(block: Buffer): void {
  const groups = fieldsOf(block, FIELD.group);

  for (const nodes of groups.flatMap(group => fieldsOf(group, FIELD.denseNodes))) {
    const ids: number[] = [];
    const tags: number[] = [];
    new PbfReader(nodes).readFields((field, _, reader) => {
      if (field === FIELD.nodeIds) reader.readPackedVarint(ids);
      if (field === FIELD.nodeTags) reader.readPackedVarint(tags);
    }, null);

    let ended = 0;
    for (let at = 0; at < tags.length; at += tags[at] === 0 ? 1 : 2) {
      if (tags[at] === 0) ended++;
    }
    if (tags.length > 0 && ended < ids.length)
      throw new MapFault('has nodes whose tags do not end');
  }
}

function fieldsOf(message: Uint8Array, wanted: number): Uint8Array[] {
  return new PbfReader(message).readFields<Uint8Array[]>((field, found, reader) => {
    if (field === wanted) found.push(reader.readBytes());
  }, []);
}
