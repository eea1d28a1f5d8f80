import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { positionAfter, type Move, type PhoneEvent, type PhoneState } from './state';

const LOG_LENGTH = 200;

export interface PhoneControls {
  read: () => PhoneState;
  update: (change: Partial<PhoneState> | ((phone: PhoneState) => Partial<PhoneState>)) => void;
  /** Calls the listener whenever the selected part changes. Returns a function that stops it. */
  watch: <Part>(select: (phone: PhoneState) => Part, listener: (part: Part) => void) => () => void;
  moveTo: (move: Move) => void;
  log: (event: PhoneEvent) => void;
}

export function controlsOf(
  store: StoreApi<PhoneState>,
  update: PhoneControls['update'] = store.setState,
): PhoneControls {
  return {
    read: store.getState,
    update,
    watch(select, listener) {
      let last = select(store.getState());

      return store.subscribe(() => {
        const part = select(store.getState());
        if (shallow(part, last)) return;
        last = part;
        listener(part);
      });
    },
    moveTo: move => update({ position: positionAfter(move, Date.now()) }),
    log: event => update(phone => ({ log: [...phone.log, event].slice(-LOG_LENGTH) })),
  };
}
