import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listen } from '@halto/server';
import protobuf from 'protobufjs';
import { expect, onTestFinished, test } from 'vitest';
import { folderOf, zipOf } from '../../planner/src/__tests__/support/folders';
import { createSettableClock } from '../../dev/server/clock';
import { startTestServer } from '../server/testServer';
import { osmXmlToPbf } from './cases/osmXml';
import { READINGS } from './cases/readings';
import { dataPath } from './realData';

const FeedMessage = protobuf
  .loadSync(dataPath('standards/gtfs-realtime/gtfs-realtime.proto'))
  .lookupType('FeedMessage');

const textOf = (...path: string[]) => readFileSync(join(...path), 'utf8');

function regionFiles(dir: string) {
  const files = readdirSync(dir).map(name => {
    if (name.endsWith('.osm')) return [`${name}.pbf`, osmXmlToPbf(textOf(dir, name))];

    const tables = readdirSync(join(dir, name)).map(file => [file, textOf(dir, name, file)]);
    return [`${name}.zip`, zipOf(Object.fromEntries(tables))];
  });
  return Object.fromEntries(files);
}

/** Serves the case's live feeds on loopback, and returns the region.json that names them. */
async function serveFeeds(dir: string) {
  const { url, close } = await listen(
    request => {
      const { origin, pathname } = new URL(request.url);
      if (pathname !== '/live')
        return new Response(textOf(dir, 'gbfs', pathname).replaceAll('HOST', origin));

      const message = FeedMessage.fromObject(JSON.parse(textOf(dir, 'live.json')));
      return new Response(new Uint8Array(FeedMessage.encode(message).finish()));
    },
    { host: '127.0.0.1', port: 0 },
  );
  onTestFinished(close);

  const has = (name: string) => existsSync(join(dir, name));
  return JSON.stringify({
    realtime: has('live.json') ? [{ feed: 'town', url: `${url}/live` }] : [],
    gbfs: has('gbfs') ? [{ id: 'bikes', kind: 'bike', url: `${url}/gbfs.json` }] : [],
  });
}

function withRanges(_: string, value) {
  if (!value?.between) return value;

  const [least, most] = value.between;
  return expect.toSatisfy(found => least <= found && found <= most, `from ${least} to ${most}`);
}

test.each(readdirSync(dataPath('cases')).filter(name => !name.includes('.')))('%s', async name => {
  const dir = dataPath('cases', name);
  const { now, checks } = JSON.parse(textOf(dir, 'case.json'), withRanges);
  const files = { ...regionFiles(join(dir, 'region')), 'region.json': await serveFeeds(dir) };

  const server = await startTestServer({
    clock: createSettableClock(now),
    settings: { REGION_DIR: folderOf(files), CACHE_DIR: folderOf() },
  });
  onTestFinished(server.close);
  await server.app.features.realtime.refresh();
  await server.app.features.stations.refresh();

  for (const check of checks) {
    const answer = await fetch(`${server.url}${check.path}?${new URLSearchParams(check.query)}`);
    const found = READINGS[check.read](await answer.json());
    expect.soft({ found }, check.name).toMatchObject({ found: check.expect });
  }
});
