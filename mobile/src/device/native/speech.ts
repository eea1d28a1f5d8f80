import Tts from 'react-native-tts';
import type { Speech } from '../signals';

async function prepareVoice(): Promise<void> {
  await Tts.getInitStatus();
  // A phone that lacks one of these still speaks, in its own voice.
  await Promise.allSettled([
    Tts.setDefaultLanguage('en-GB'),
    Tts.setDucking(true),
    Tts.setIgnoreSilentSwitch('ignore'),
  ]);
}

export function createSpeech(): Speech {
  let voice: Promise<void> | undefined;

  /** Commands keep their order, so a stop also silences what was waiting for the engine. */
  async function command(send: () => unknown): Promise<void> {
    voice ??= prepareVoice();
    await voice.then(send).catch(() => undefined);
  }

  return {
    speak: text => command(() => Tts.speak(text)),
    stop() {
      // iOS needs the argument, which is whether to finish the word.
      if (voice) void command(() => Tts.stop(false));
    },
  };
}
