import { waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { speakOneOf } from '../../../language';

const engine = Object.fromEntries(
  [
    'addListener',
    'removeListeners',
    'getInitStatus',
    'setDefaultLanguage',
    'setDucking',
    'setIgnoreSilentSwitch',
    'speak',
    'stop',
  ].map(method => [method, jest.fn()]),
);
NativeModules.TextToSpeech = engine;
const { createSpeech } = jest.requireActual('../speech');

beforeEach(() => jest.clearAllMocks());

test('speaks in another voice when British English is missing', async () => {
  Platform.OS = 'android';
  engine.setDefaultLanguage.mockRejectedValueOnce({ code: 'lang_missing_data' });
  await createSpeech().speak('Get off here');

  expect(engine.speak).toHaveBeenCalledWith('Get off here', {});
});

test('follows a change of language while the app runs', async () => {
  const speech = createSpeech();
  speakOneOf(['de-AT']);
  await speech.speak('Hier aussteigen');
  speakOneOf(['en-US']);
  await speech.speak('Get off here');

  expect(engine.setDefaultLanguage.mock.calls).toEqual([['de-DE'], ['en-GB']]);
  expect(engine.setDefaultLanguage.mock.invocationCallOrder[0]).toBeLessThan(
    engine.speak.mock.invocationCallOrder[0],
  );
});

test('stays silent on a phone with no engine', async () => {
  Platform.OS = 'android';
  engine.getInitStatus.mockRejectedValueOnce({ code: 'no_engine' });
  await createSpeech().speak('Get off here');

  expect(engine.speak).not.toHaveBeenCalled();
});

test('a stop comes after what was still waiting for the engine', async () => {
  Platform.OS = 'ios';
  const speech = createSpeech();
  void speech.speak('Get off here');
  speech.stop();

  await waitFor(() => expect(engine.stop).toHaveBeenCalledWith(false));
  expect(engine.speak.mock.invocationCallOrder[0]).toBeLessThan(
    engine.stop.mock.invocationCallOrder[0],
  );
});
