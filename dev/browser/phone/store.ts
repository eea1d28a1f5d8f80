import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';
import {
  newPhone,
  PHONE_STORAGE_KEY,
  positionAfter,
  type Move,
  type PhoneEvent,
  type PhoneState,
} from './state';

const LOG_LENGTH = 200;

/** The simulated phone. The app's frame, the panel and tests share it through local storage. */
export const usePhone = create(persist(() => newPhone, { name: PHONE_STORAGE_KEY }));

addEventListener('storage', event => {
  if (event.key === PHONE_STORAGE_KEY) void usePhone.persist.rehydrate();
});

export const readPhone = usePhone.getState;

export function updatePhone(
  change: Partial<PhoneState> | ((phone: PhoneState) => Partial<PhoneState>),
): void {
  // Another frame may have written, with its storage event still to come.
  void usePhone.persist.rehydrate();
  usePhone.setState(change);
}

/** Calls the listener whenever the selected part changes. Returns a function that stops it. */
export function watchPhone<Part>(
  select: (phone: PhoneState) => Part,
  listener: (part: Part) => void,
): () => void {
  let last = select(readPhone());

  return usePhone.subscribe(() => {
    const part = select(readPhone());
    if (shallow(part, last)) return;
    last = part;
    listener(part);
  });
}

export function movePhone(move: Move): void {
  updatePhone({ position: positionAfter(move, Date.now()) });
}

/** Follows a jump of the server's clock, which the app reads again when it comes to the front. */
export function skipTime(milliseconds: number): void {
  updatePhone(phone => ({
    returnsToFront: phone.returnsToFront + 1,
    scheduled: phone.scheduled.map(entry => ({ ...entry, dueAt: entry.dueAt - milliseconds })),
  }));
}

export function logEvent(event: PhoneEvent): void {
  updatePhone(phone => ({ log: [...phone.log, event].slice(-LOG_LENGTH) }));
}
