import { readFile } from 'node:fs/promises';
import {
  decodeLiveMessage,
  departureBoard,
  FeedIndex,
  readLiveFeed,
  buildSnapshot,
} from '@halto/planner';
import bindings from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';
import { beforeAll, describe, expect, test } from 'vitest';
import { shownNotice } from '../../planner/src/live/noticeText';
import { WIRE_TYPES } from '../../planner/src/live/wire';
import { dataPath, loadRealRegion } from './realData';

const { FeedMessage } = bindings.transit_realtime;

test('every field that is read has the number and type that the standard gives it', () => {
  const standard = protobuf
    .loadSync(dataPath('standards/gtfs-realtime/gtfs-realtime.proto'))
    .resolveAll();
  const shapeOf = ({ id, type, resolvedType, repeated, required }: protobuf.Field) => ({
    id,
    type: resolvedType instanceof protobuf.Enum ? 'int32' : type,
    repeated,
    required,
  });

  for (const { name, fieldsArray } of WIRE_TYPES.nestedArray as protobuf.Type[]) {
    for (const field of fieldsArray)
      expect(shapeOf(field), field.fullName).toEqual(
        shapeOf(standard.lookupType(name).fields[field.name]),
      );
  }
});

describe('the Caltrain capture', () => {
  const now = new Date('2023-11-08T01:05:40Z');
  let timetable;
  let bytes;

  const read = message => readLiveFeed(new FeedIndex(timetable, 'caltrain'), message, now);

  beforeAll(async () => {
    ({ timetable } = await loadRealRegion('samples/realtime-caltrain'));
    bytes = await readFile(dataPath('samples/realtime-caltrain/trip-updates.pb'));
  });

  test('matches 19 of 19 runs', () => {
    const { rows, matchedShare } = read(bytes);
    expect([rows.run.length, matchedShare]).toEqual([19, 1]);
  });

  test('puts each predicted departure on its board at the time that the feed gives', () => {
    const live = buildSnapshot(timetable, [read(bytes)], now);
    const predictions = FeedMessage.decode(bytes)
      .entity.flatMap(({ tripUpdate }) =>
        tripUpdate!.stopTimeUpdate!.slice(0, -1).map(({ stopId, departure }) => ({
          tripId: `caltrain:${tripUpdate!.trip.tripId}`,
          stopId: `caltrain:${stopId}`,
          time: new Date(Number(departure?.time ?? 0) * 1000),
        })),
      )
      .filter(({ time }) => time >= now);

    expect(predictions.length).toBeGreaterThan(150);
    for (const { tripId, stopId, time } of predictions) {
      const { departures } = departureBoard(timetable, stopId, now, { now, live });
      expect(departures.find(row => row.tripId === tripId)?.liveDep, `${tripId} at ${stopId}`).toBe(
        time.toISOString(),
      );
    }
  });

  test.each(['tripId', 'startDate', 'stopSequence', 'stopId'])(
    'gives the same times without %s',
    field => {
      const message = FeedMessage.decode(bytes);
      for (const { tripUpdate } of message.entity) {
        for (const part of [tripUpdate!.trip, ...tripUpdate!.stopTimeUpdate!])
          Reflect.deleteProperty(part, field);
      }
      expect(read(FeedMessage.encode(message).finish()).rows).toEqual(read(bytes).rows);
    },
  );
});

test("Brest's 12 notices decode with no timetable", async () => {
  const { entities: decoded } = decodeLiveMessage(
    await readFile(dataPath('samples/alerts-brest.pb')),
  );
  const alerts = [...decoded].flatMap(entity => (entity.kind === 'alert' ? entity.alert : []));

  expect(alerts).toHaveLength(12);
  expect(alerts.some(({ notice }) => shownNotice(notice).title.includes('Déviation'))).toBe(true);
  for (const { notice, entities, periods } of alerts) {
    expect(shownNotice(notice).text).toBeTruthy();
    expect(entities[0]).toMatchObject({
      routeId: expect.any(String),
      routeType: null,
      direction: null,
    });
    expect(periods[0].start).toBeLessThan(periods[0].end);
  }
});
