import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { controlsOf } from '../../app/simulatedPhone/controls';
import { newPhone, PHONE_STORAGE_KEY } from '../../app/simulatedPhone/state';

/** The simulated phone. The app's frame, the panel and tests share it through local storage. */
export const usePhone = create(persist(() => newPhone, { name: PHONE_STORAGE_KEY }));

addEventListener('storage', event => {
  if (event.key === PHONE_STORAGE_KEY) void usePhone.persist.rehydrate();
});

export const browserPhone = controlsOf(usePhone, change => {
  // Another frame may have written, with its storage event still to come.
  void usePhone.persist.rehydrate();
  usePhone.setState(change);
});

export const {
  read: readPhone,
  update: updatePhone,
  watch: watchPhone,
  moveTo: movePhone,
} = browserPhone;

/** Follows a jump of the server's clock, which the app reads again when it comes to the front. */
export function skipTime(milliseconds: number): void {
  updatePhone(phone => ({
    returnsToFront: phone.returnsToFront + 1,
    scheduled: phone.scheduled.map(entry => ({ ...entry, dueAt: entry.dueAt - milliseconds })),
  }));
}
