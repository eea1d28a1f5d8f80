import { NONE, type Index } from '../../timetable/layout';
import type { CallIndex, SlotIndex } from '../schedule/schedule';
import { IntList } from './IntList';

export type StepIndex = Index<'step'>;

export const StepKind = { origin: 0, entered: 1, stayedSeated: 2, left: 3, passedVia: 4 } as const;

/** Every trail begins with this step. */
export const ORIGIN: StepIndex = 0;

/**
 * What riders did on their way, each step pointing at the one before it.
 *
 *   [kind previous slot call | kind previous slot call | …]
 */
export class Trail {
  private readonly fields = new IntList();

  reset(): void {
    this.fields.length = 0;
    this.add(StepKind.origin, NONE, NONE, NONE);
  }

  add(kind: number, previous: StepIndex, slot: SlotIndex, call: CallIndex): StepIndex {
    const step = this.fields.extend(4);
    const { items } = this.fields;
    items[step] = kind;
    items[step + 1] = previous;
    items[step + 2] = slot;
    items[step + 3] = call;
    return step;
  }

  kind(step: StepIndex): number {
    return this.fields.items[step];
  }

  previous(step: StepIndex): StepIndex {
    return this.fields.items[step + 1];
  }

  slot(step: StepIndex): SlotIndex {
    return this.fields.items[step + 2];
  }

  call(step: StepIndex): CallIndex {
    return this.fields.items[step + 3];
  }
}
