import { de } from './de';
import { en } from './en';

/** By ISO 639-1 code. */
export const catalogues = { en, de };
