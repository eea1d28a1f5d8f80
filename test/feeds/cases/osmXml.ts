import { encodeOsmPbf } from '../../../dev/demo-region/map/osmPbf';

function elements(name: string, xml: string): Record<string, string>[] {
  const pattern = new RegExp(`<${name} ([^>]*?)(?:/>|>(.*?)</${name}>)`, 'gs');

  return [...xml.matchAll(pattern)].map(([, attributes, body = '']) => ({
    ...Object.fromEntries([...attributes.matchAll(/(\w+)="([^"]*)"/g)].map(pair => pair.slice(1))),
    body,
  }));
}

const tagsIn = (body: string) =>
  Object.fromEntries(elements('tag', body).map(({ k, v }) => [k, v]));

/** Converts a case's small map, whose elements are numbered from 1 in the order of the file. */
export function osmXmlToPbf(xml: string): Buffer {
  const map = {
    nodes: elements('node', xml).map(({ lat, lon, body }) => ({
      lat: Number(lat),
      lon: Number(lon),
      tags: tagsIn(body),
    })),
    ways: elements('way', xml).map(({ body }) => ({
      nodeIds: elements('nd', body).map(({ ref }) => Number(ref)),
      tags: tagsIn(body),
    })),
    relations: elements('relation', xml).map(({ body }) => ({
      members: elements('member', body).map(({ ref, role }) => ({ wayId: Number(ref), role })),
      tags: tagsIn(body),
    })),
  };
  return encodeOsmPbf(map);
}
