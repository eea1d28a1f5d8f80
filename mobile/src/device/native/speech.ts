import { currentCatalogue } from '@halto/contract';
import Tts from 'react-native-tts';
import type { Speech } from '../signals';

async function prepareEngine(): Promise<void> {
  await Tts.getInitStatus();
  await Promise.allSettled([Tts.setDucking(true), Tts.setIgnoreSilentSwitch('ignore')]);
}

/** Android keeps the app running when its language changes, so each text names its own. */
async function say(text: string): Promise<void> {
  // A phone that lacks the language still speaks, in its own voice.
  await Promise.allSettled([Tts.setDefaultLanguage(currentCatalogue().locale), Tts.speak(text)]);
}

export function createSpeech(): Speech {
  let engine: Promise<void> | undefined;

  /** Commands keep their order, so a stop also silences what was waiting for the engine. */
  async function command(send: () => unknown): Promise<void> {
    engine ??= prepareEngine();
    await engine.then(send).catch(() => undefined);
  }

  return {
    speak: text => command(() => say(text)),
    stop() {
      // iOS needs the argument, which is whether to finish the word.
      if (engine) void command(() => Tts.stop(false));
    },
  };
}
