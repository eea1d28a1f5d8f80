import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** Each `purpose` gets a key of its own, derived from SECRET_KEY. */
export interface Secrets {
  key(purpose: string): Buffer;
  /** Keyed, so a copy of the database is not enough to try all six-digit codes. */
  hash(purpose: string, text: string): string;
  encrypt(purpose: string, text: string): string;
  decrypt(purpose: string, sealed: string): string;
}

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function createSecrets(secretKey: string): Secrets {
  const key = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), 'halto', purpose, KEY_BYTES));

  return {
    key,

    hash: (purpose, text) =>
      createHmac('sha256', key(`hash ${purpose}`))
        .update(text)
        .digest('base64url'),

    encrypt(purpose, text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key(`cipher ${purpose}`), nonce);
      const parts = [nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64url');
    },

    decrypt(purpose, sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const nonce = bytes.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv(CIPHER, key(`cipher ${purpose}`), nonce, {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
      return Buffer.concat(parts).toString();
    },
  };
}
