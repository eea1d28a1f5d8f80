import { DEFAULT_PREFERENCES, preferencesApi } from '@halto/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { renderApp } from '../../../../../test/app';
import { signInAsRider } from '../../../../../test/app/signInAsRider';
import { signOut, usePreferences } from '../../../store';
import { hasUnsentChanges } from '../services/sync';

const choose = change => act(async () => void usePreferences.setState(change));

function expectEverywhere(api, choices) {
  return waitFor(() => {
    const expected = { ...DEFAULT_PREFERENCES, ...choices };
    expect([usePreferences.getState(), api.controls.preferences.read()]).toEqual([
      expected,
      expected,
    ]);
    expect(hasUnsentChanges()).toBe(false);
  });
}

test("signing in joins a guest's choices with the account's", async () => {
  const { api } = await renderApp();
  api.controls.preferences.change({ walkSpeed: 'slow' });
  await choose({ stepFree: true });

  await signInAsRider(api);

  await expectEverywhere(api, { walkSpeed: 'slow', stepFree: true });
});

test("a change made offline outlasts a restart, and so does another phone's", async () => {
  const { api, phone, restart } = await renderApp({ signedIn: true });
  await expectEverywhere(api, {});

  await phone.setOnline(false);
  await choose({ stepFree: true });
  api.controls.preferences.change({ maxTransfers: 1 });
  await restart();
  await phone.setOnline(true);

  await expectEverywhere(api, { stepFree: true, maxTransfers: 1 });
});

test.each(['is slow', 'is lost'])('a change can be undone while its answer %s', async fate => {
  const { api, phone } = await renderApp({ signedIn: true });
  await expectEverywhere(api, {});
  let release;
  api.on(preferencesApi.change, async ({ body }) => {
    const preferences = api.controls.preferences.change(body);
    if (body.stepFree) await new Promise(resolve => (release = resolve));
    if (body.stepFree && fate === 'is lost') throw new Refusal(502, 'gateway', 'Bad gateway.');
    return { preferences };
  });

  await choose({ stepFree: true });
  await waitFor(() => expect(release).toBeDefined());
  await choose({ stepFree: false });
  release();

  await waitFor(async () => {
    await phone.bringToFront();
    expect(api.controls.preferences.read().stepFree).toBe(false);
  });
  await expectEverywhere(api, {});
});

test('what a phone kept from before a sign-out does not overwrite newer choices', async () => {
  const { api } = await renderApp({ signedIn: true });
  await choose({ walkSpeed: 'fast' });
  await expectEverywhere(api, { walkSpeed: 'fast' });

  await act(signOut);
  api.controls.preferences.change({ walkSpeed: 'slow' });
  await signInAsRider(api);

  await expectEverywhere(api, { walkSpeed: 'slow' });
});

test.each([
  ["is new, and takes the account's value", 2, true],
  ['was left unanswered by version 1, and is sent', 1, false],
])('a preference that was never agreed %s', async (_, version, stepFree) => {
  const state = { agreed: { ...DEFAULT_PREFERENCES, stepFree: undefined } };
  const { api } = await renderApp({
    signedIn: true,
    async prepare({ controls }) {
      controls.preferences.change({ stepFree: true });
      await AsyncStorage.setItem('halto.agreedPreferences', JSON.stringify({ version, state }));
    },
  });

  await expectEverywhere(api, { stepFree });
});
