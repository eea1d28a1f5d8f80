import { NONE, type Index } from '../../timetable/layout';
import type { CallIndex, SlotIndex } from '../schedule/schedule';
import { IntList } from './IntList';

export type StepIndex = Index<'step'>;

export const StepKind = {
  access: 0,
  boarded: 1,
  stayedSeated: 2,
  alighted: 3,
  passedVia: 4,
} as const;

/** The root, with which every path begins. */
export const ORIGIN: StepIndex = 0;

/**
 * The parent pointers of a search: what riders did, each step pointing at the one before it.
 *
 *   [kind parent slot call time | kind parent slot call time | …]
 */
export class PathTree {
  private readonly fields = new IntList();

  reset(): void {
    this.fields.length = 0;
    this.add(StepKind.access, NONE, NONE, NONE);
  }

  add(kind: number, parent: StepIndex, slot: SlotIndex, call: CallIndex, time = 0): StepIndex {
    this.reserve(1);
    return this.addReserved(kind, parent, slot, call, time);
  }

  reserve(steps: number): void {
    this.fields.reserve(5 * steps);
  }

  addReserved(
    kind: number,
    parent: StepIndex,
    slot: SlotIndex,
    call: CallIndex,
    time = 0,
  ): StepIndex {
    const { items, length: step } = this.fields;
    this.fields.length += 5;
    items[step] = kind;
    items[step + 1] = parent;
    items[step + 2] = slot;
    items[step + 3] = call;
    items[step + 4] = time;
    return step;
  }

  kind(step: StepIndex): number {
    return this.fields.items[step];
  }

  parent(step: StepIndex): StepIndex {
    return this.fields.items[step + 1];
  }

  slot(step: StepIndex): SlotIndex {
    return this.fields.items[step + 2];
  }

  call(step: StepIndex): CallIndex {
    return this.fields.items[step + 3];
  }

  /** When the rider got off, for a step that does. */
  time(step: StepIndex): number {
    return this.fields.items[step + 4];
  }
}
