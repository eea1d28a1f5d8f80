import { PbfReader } from 'pbf';
import { MapFault, type ElementSink, type Tags } from './features';

// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const STRINGS = { entry: 1 };
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lon: 9, denseTags: 10 };
const WAY = { nodeIds: 8 };
const RELATION = { roles: 8, memberIds: 9, memberTypes: 10 };
const WAY_MEMBER = 1;
const NANODEGREES = 1e9;

interface Block {
  pbf: PbfReader;
  sink: ElementSink;
  strings: string[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

/** Hands on the elements of one unpacked block. A node with no tags costs no object. */
export function decodeBlock(bytes: Uint8Array, sink: ElementSink): void {
  const pbf = new PbfReader(bytes);
  const block: Block = { pbf, sink, strings: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  const groups: Uint8Array[] = [];

  // The scale of the coordinates comes after the groups that use it.
  for (let field; (field = pbf.nextField());) {
    if (field === BLOCK.strings) readStrings(block, endOfField(pbf));
    else if (field === BLOCK.group) groups.push(pbf.readBytes());
    else if (field === BLOCK.granularity) block.granularity = pbf.readVarint();
    else if (field === BLOCK.latOffset) block.latOffset = pbf.readVarint(true);
    else if (field === BLOCK.lonOffset) block.lonOffset = pbf.readVarint(true);
  }
  for (const group of groups) readGroup({ ...block, pbf: new PbfReader(group) });
}

function readStrings({ pbf, strings }: Block, end: number): void {
  for (let field; (field = pbf.nextField(end));) {
    if (field === STRINGS.entry) strings.push(pbf.readString());
  }
}

function readGroup(block: Block): void {
  const { pbf } = block;
  for (let field; (field = pbf.nextField());) {
    if (field === GROUP.node) readNode(block, endOfField(pbf));
    else if (field === GROUP.denseNodes) readDenseNodes(block, endOfField(pbf));
    else if (field === GROUP.way) readWay(block, endOfField(pbf));
    else if (field === GROUP.relation) readRelation(block, endOfField(pbf));
  }
}

function readNode(block: Block, end: number): void {
  const { pbf } = block;
  let [id, lat, lon] = [0, NaN, NaN];

  const tags = readElement(block, end, field => {
    if (field === ELEMENT.id) id = pbf.readSVarint();
    else if (field === NODE.lat) lat = pbf.readSVarint();
    else if (field === NODE.lon) lon = pbf.readSVarint();
  });
  addNode(block, id, lat, lon, tags);
}

function readDenseNodes(block: Block, end: number): void {
  const { pbf } = block;
  let [ids, lats, lons, pairs]: number[][] = [[], [], [], []];

  for (let field; (field = pbf.nextField(end));) {
    if (field === ELEMENT.id) ids = readDeltas(pbf);
    else if (field === NODE.lat) lats = readDeltas(pbf);
    else if (field === NODE.lon) lons = readDeltas(pbf);
    else if (field === NODE.denseTags) pairs = readNumbers(pbf);
  }

  // Each node's keys and values end with a zero, unless no node has any.
  for (let node = 0, at = 0; node < ids.length; node++, at++) {
    let tags: Record<string, string> | null = null;
    for (; pairs.length > 0 && pairs[at] !== 0; at += 2) {
      if (at >= pairs.length) throw new MapFault('has nodes whose tags do not end');
      (tags ??= noTags())[textOf(block, pairs[at])] = textOf(block, pairs[at + 1]);
    }
    addNode(block, ids[node], lats[node], lons[node], tags);
  }
}

function addNode(block: Block, id: number, lat: number, lon: number, tags: Tags | null): void {
  block.sink.node(
    id,
    (block.latOffset + block.granularity * lat) / NANODEGREES,
    (block.lonOffset + block.granularity * lon) / NANODEGREES,
    tags,
  );
}

function readWay(block: Block, end: number): void {
  let id = 0;
  let nodeIds: number[] = [];

  const tags = readElement(block, end, field => {
    if (field === ELEMENT.id) id = block.pbf.readVarint(true);
    else if (field === WAY.nodeIds) nodeIds = readDeltas(block.pbf);
  });
  block.sink.way(id, nodeIds, tags);
}

function readRelation(block: Block, end: number): void {
  let [roles, ids, types]: number[][] = [[], [], []];

  const tags = readElement(block, end, field => {
    if (field === RELATION.roles) roles = readNumbers(block.pbf);
    else if (field === RELATION.memberIds) ids = readDeltas(block.pbf);
    else if (field === RELATION.memberTypes) types = readNumbers(block.pbf);
  });
  const members = ids.map((id, at) => ({ id, role: textOf(block, roles[at]) }));
  block.sink.relation(
    members.filter((_, at) => types[at] === WAY_MEMBER),
    tags,
  );
}

/** Gives an element's tags, and leaves its other fields to the caller. */
function readElement(block: Block, end: number, readField: (field: number) => void): Tags | null {
  let keys: number[] = [];
  let values: number[] = [];

  for (let field; (field = block.pbf.nextField(end));) {
    if (field === ELEMENT.keys) keys = readNumbers(block.pbf);
    else if (field === ELEMENT.values) values = readNumbers(block.pbf);
    else readField(field);
  }
  if (keys.length === 0) return null;

  const tags = noTags();
  for (let at = 0; at < keys.length; at++)
    tags[textOf(block, keys[at])] = textOf(block, values[at]);
  return tags;
}

/** A plain object would get a hidden class for each of the endless combinations of keys. */
function noTags(): Record<string, string> {
  return Object.create(null) as Record<string, string>;
}

function textOf({ strings }: Block, index: number): string {
  if (!(index < strings.length)) throw new Error('A text is missing from its block.');
  return strings[index];
}

function readNumbers(pbf: PbfReader): number[] {
  const numbers: number[] = [];
  for (const end = endOfField(pbf); pbf.pos < end;) numbers.push(pbf.readVarint());
  return numbers;
}

/** Ids and coordinates are written as differences from the one before. */
function readDeltas(pbf: PbfReader): number[] {
  const numbers: number[] = [];
  let sum = 0;
  for (const end = endOfField(pbf); pbf.pos < end;) numbers.push((sum += pbf.readSVarint()));
  return numbers;
}

function endOfField(pbf: PbfReader): number {
  const end = pbf.readVarint() + pbf.pos;
  if (end > pbf.length) throw new Error('A field is longer than its block.');
  return end;
}
