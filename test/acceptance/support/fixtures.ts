import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { test as base, expect } from '@playwright/test';
import { released } from '../../released';
import { createApiClient, type ApiClient, type SignedInClient } from '../../server/apiClient';
import { backstageOf, type Backstage } from './backstage';
import { phoneOf, type Phone } from './phone';

export { expectAccessible } from './accessibility';
export { expect };

// Chromium itself logs each refused or dropped call, and tests cause those on purpose.
const FAILED_CALL = /^Failed to load resource/;

function nextMessage(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The server stopped; its output is above.'));
    child.once('exit', fail).once('message', message => {
      child.off('exit', fail);
      resolve(String(message));
    });
  });
}

interface Fixtures {
  phone: Phone;
  backstage: Backstage;
  /** Asking for this starts the app signed in, as a new customer. */
  rider: SignedInClient;
  /** Asking for this starts server and app on what release 67346ed stored for a customer. */
  upgradedRider: ApiClient;
  browserErrors: string[];
}

export const test = base.extend<Fixtures, { stack: { child: ChildProcess; appUrl: string } }>({
  stack: [
    async ({}, provide) => {
      const child = fork(new URL('stackProcess.ts', import.meta.url), {
        execArgv: ['--import', 'tsx'],
      });
      const exited = once(child, 'exit');

      await provide({ child, appUrl: await nextMessage(child) });
      child.disconnect();
      await exited;
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async baseURL({ stack }, provide) {
    stack.child.send('reset');
    await nextMessage(stack.child);
    await provide(stack.appUrl);
  },

  phone: ({ page }, provide) => provide(phoneOf(page)),
  backstage: ({ baseURL }, provide) => provide(backstageOf(baseURL!)),

  async rider({ backstage, phone }, provide) {
    const rider = await backstage.signIn();
    await phone.set({ token: rider.token });
    await provide(rider);
  },

  async upgradedRider({ stack, backstage, page, phone }, provide) {
    await backstage.setClock(released.now);
    stack.child.send('upgrade');
    await nextMessage(stack.child);

    // The stored offset to the server's clock counts from the real time of the capture.
    const stored = structuredClone(released.phone);
    const clockOffsetMs = Date.parse(released.now) - Date.now();
    for (const cue of stored['halto.companion'].state.scheduled)
      cue.dueAt += stored['halto.region'].state.clockOffsetMs - clockOffsetMs;
    Object.assign(stored['halto.region'].state, { clockOffsetMs });

    await phone.set({ token: released.token });
    await page.addInitScript(stores => {
      if (location.protocol !== 'http:' || localStorage.getItem('halto.region')) return;
      for (const [key, value] of stores) localStorage.setItem(key, JSON.stringify(value));
    }, Object.entries(stored));
    await provide(
      createApiClient(`${stack.appUrl}/api`, { authorization: `Bearer ${released.token}` }),
    );
  },

  browserErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', fault => errors.push(String(fault.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error' && !FAILED_CALL.test(message.text()))
          errors.push(message.text());
      });
      context.on('response', response => {
        if (response.status() === 500) errors.push(`${response.url()} answered 500`);
      });

      await provide(errors);
      expect(errors, "the browser's console").toEqual([]);
    },
    { auto: true },
  ],
});
