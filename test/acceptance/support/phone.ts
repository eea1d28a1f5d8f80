import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  newPhone,
  PHONE_STORAGE_KEY,
  positionAfter,
  type Move,
  type PhoneEvent,
  type PhoneState,
} from '../../../dev/app/simulatedPhone/state';

/** Runs in the page. A preset runs again at each load, and its id keeps it from applying twice. */
function applyOnce({ key, id, change }: { key: string; id: string; change: Partial<PhoneState> }) {
  if (window !== window.top || location.protocol !== 'http:' || sessionStorage.getItem(id)) return;
  sessionStorage.setItem(id, 'applied');

  const stored = JSON.parse(localStorage.getItem(key) ?? '{"version":0}');
  localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, ...change } }));
  dispatchEvent(new StorageEvent('storage', { key }));
}

/** Drives the simulated phone that the app runs on, before the page loads or after. */
export function phoneOf(page: Page) {
  async function set(change: Partial<PhoneState>) {
    const argument = { key: PHONE_STORAGE_KEY, id: randomUUID(), change };
    if (page.url() === 'about:blank') await page.addInitScript(applyOnce, argument);
    else await page.evaluate(applyOnce, argument);
  }

  async function read(): Promise<PhoneState> {
    const stored = await page.evaluate(key => localStorage.getItem(key), PHONE_STORAGE_KEY);
    return { ...newPhone, ...JSON.parse(stored ?? '{}').state };
  }

  return {
    set,
    read,

    async moveTo(move: Move) {
      await set({ position: positionAfter(move, await page.evaluate(() => Date.now())) });
    },

    /** The app reads the server's clock again when it comes to the front. */
    async bringToFront() {
      await set({ returnsToFront: (await read()).returnsToFront + 1 });
    },

    /** The texts of one kind of event, oldest first. */
    async log(kind: PhoneEvent['kind']) {
      return (await read()).log.filter(event => event.kind === kind).map(event => event.text);
    },

    /** Answers the open date-time picker, by the region's clock: '2027-01-08' and '14:30'. */
    async pickTime({ date, time }: { date?: string; time: string }) {
      const picker = page.locator('.picker');
      if (date) await picker.locator('[type=date]').fill(date);
      await picker.locator('[type=time]').fill(time);
      await picker.locator('button.primary').click();
    },
  };
}

export type Phone = ReturnType<typeof phoneOf>;
