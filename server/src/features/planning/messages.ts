import { deserialize, serialize } from 'node:v8';
import type { DriveQuery, JourneyQuery, OnwardQuery } from '@halto/contract';
import type { LoadedRegion, SharedSnapshot } from '@halto/planner';

export type WorkerRegion = Pick<LoadedRegion, 'timetable' | 'streets' | 'tariff'>;

export type PlannerCall =
  | { kind: 'plan'; query: JourneyQuery }
  | { kind: 'read'; id: string }
  | { kind: 'drive'; query: DriveQuery }
  | { kind: 'onward' | 'alternatives'; leg: { id: string; index: number }; query: OnwardQuery }
  | { kind: 'prepare' };

export interface Task {
  call: PlannerCall;
  /** By the server's clock, in epoch milliseconds. */
  now: number;
  live: SharedSnapshot;
  carStations: SharedValue;
}

/** A value on shared memory, so that every task can carry it along for nothing. */
export interface SharedValue {
  version: number;
  bytes: SharedArrayBuffer;
}

/** Serializes a value again only when it is another one than last time. */
export function createSharedWriter(): (value: object) => SharedValue {
  let last: { value: object; shared: SharedValue } | undefined;

  return value => {
    if (last?.value !== value) {
      const serialized = serialize(value);
      const bytes = new SharedArrayBuffer(serialized.length);
      serialized.copy(new Uint8Array(bytes));
      last = { value, shared: { version: (last?.shared.version ?? 0) + 1, bytes } };
    }
    return last.shared;
  };
}

/** Deserializes each version from one writer once. */
export function createSharedReader<Value>(): (shared: SharedValue) => Value {
  let last: { version: number; value: Value } | undefined;

  return ({ version, bytes }) => {
    if (last?.version !== version)
      last = { version, value: deserialize(Buffer.from(bytes)) as Value };
    return last.value;
  };
}
