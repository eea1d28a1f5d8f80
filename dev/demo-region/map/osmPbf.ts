import type { Point } from '@halto/contract';
import { zlibSync } from 'fflate';
import { PbfWriter } from 'pbf';
import type { Tags } from './roads';

/** Ids count from 1 in the order of the lists. */
export interface OsmData {
  nodes: (Point & { tags: Tags })[];
  ways: { nodeIds: number[]; tags: Tags }[];
  relations?: Relation[];
}

interface Relation {
  members: { wayId: number; role: string }[];
  tags: Tags;
}

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOB_HEADER = { type: 1, dataSize: 3 };
const BLOB = { rawSize: 2, zlibData: 3 };
const HEADER_BLOCK = { requiredFeatures: 4, optionalFeatures: 5 };
const PRIMITIVE_BLOCK = { stringTable: 1, group: 2 };
const STRING_TABLE = { entry: 1 };
const GROUP = { denseNodes: 2, way: 3, relation: 4 };
const DENSE_NODES = { ids: 1, lats: 8, lons: 9, keysAndValues: 10 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const WAY = { nodeIds: 8 };
const RELATION = { roles: 8, memberIds: 9, memberTypes: 10 };
const WAY_MEMBER = 1;

const UNITS_PER_DEGREE = 1e7;

type StringId = (text: string) => number;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function differences(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function fileBlock(type: string, content: Uint8Array): Buffer {
  const blob = message(pbf => {
    pbf.writeVarintField(BLOB.rawSize, content.length);
    pbf.writeBytesField(BLOB.zlibData, zlibSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(BLOB_HEADER.type, type);
    pbf.writeVarintField(BLOB_HEADER.dataSize, blob.length);
  });

  const headerSize = Buffer.alloc(4);
  headerSize.writeUInt32BE(header.length);
  return Buffer.concat([headerSize, header, blob]);
}

function dataBlock(writeGroup: (pbf: PbfWriter, stringId: StringId) => void): Buffer {
  const strings = new Map([['', 0]]);
  const stringId: StringId = text => strings.get(text) ?? strings.set(text, strings.size).size - 1;

  const group = message(pbf => writeGroup(pbf, stringId));
  const table = message(pbf => {
    for (const text of strings.keys()) pbf.writeStringField(STRING_TABLE.entry, text);
  });

  const block = message(pbf => {
    pbf.writeBytesField(PRIMITIVE_BLOCK.stringTable, table);
    pbf.writeBytesField(PRIMITIVE_BLOCK.group, group);
  });
  return fileBlock('OSMData', block);
}

function denseNodes(nodes: OsmData['nodes'], stringId: StringId): Uint8Array {
  const units = (axis: keyof Point): number[] =>
    differences(nodes.map(node => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const ids = differences(nodes.map((_, index) => index + 1));
  const tags = nodes.flatMap(node => [...Object.entries(node.tags).flat().map(stringId), 0]);

  return message(pbf => {
    pbf.writePackedSVarint(DENSE_NODES.ids, ids);
    pbf.writePackedSVarint(DENSE_NODES.lats, units('lat'));
    pbf.writePackedSVarint(DENSE_NODES.lons, units('lon'));
    pbf.writePackedVarint(DENSE_NODES.keysAndValues, tags);
  });
}

function way(
  id: number,
  { nodeIds, tags }: OsmData['ways'][number],
  stringId: StringId,
): Uint8Array {
  return message(pbf => {
    writeElement(pbf, id, tags, stringId);
    pbf.writePackedSVarint(WAY.nodeIds, differences(nodeIds));
  });
}

function relation(id: number, { members, tags }: Relation, stringId: StringId): Uint8Array {
  return message(pbf => {
    writeElement(pbf, id, tags, stringId);
    pbf.writePackedVarint(
      RELATION.roles,
      members.map(({ role }) => stringId(role)),
    );
    pbf.writePackedSVarint(RELATION.memberIds, differences(members.map(({ wayId }) => wayId)));
    pbf.writePackedVarint(
      RELATION.memberTypes,
      members.map(() => WAY_MEMBER),
    );
  });
}

function writeElement(pbf: PbfWriter, id: number, tags: Tags, stringId: StringId): void {
  pbf.writeVarintField(ELEMENT.id, id);
  pbf.writePackedVarint(ELEMENT.keys, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(ELEMENT.values, Object.values(tags).map(stringId));
}

export function encodeOsmPbf({ nodes, ways, relations = [] }: OsmData): Buffer {
  const header = message(pbf => {
    pbf.writeStringField(HEADER_BLOCK.requiredFeatures, 'OsmSchema-V0.6');
    pbf.writeStringField(HEADER_BLOCK.requiredFeatures, 'DenseNodes');
    pbf.writeStringField(HEADER_BLOCK.optionalFeatures, 'Sort.Type_then_ID');
  });

  return Buffer.concat([
    fileBlock('OSMHeader', header),
    dataBlock((pbf, stringId) =>
      pbf.writeBytesField(GROUP.denseNodes, denseNodes(nodes, stringId)),
    ),
    dataBlock((pbf, stringId) => {
      ways.forEach((data, index) => pbf.writeBytesField(GROUP.way, way(index + 1, data, stringId)));
    }),
    dataBlock((pbf, stringId) => {
      relations.forEach((data, index) =>
        pbf.writeBytesField(GROUP.relation, relation(index + 1, data, stringId)),
      );
    }),
  ]);
}
