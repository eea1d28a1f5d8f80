import type { Speech } from '../../../mobile/src/device';
import { logEvent, readPhone } from '../phone/store';

export const speech: Speech = {
  async speak(text) {
    logEvent({ kind: 'spoke', text });
    if (readPhone().speaksAloud) speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
  stop() {
    if (readPhone().speaksAloud) speechSynthesis.cancel();
  },
};
