import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSecrets } from '../secrets';

const secrets = createSecrets('ab'.repeat(32));

test('what is encrypted opens with the same key and purpose, and with no other', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const sealed = secrets.encrypt('token', text);

      expect(secrets.decrypt('token', sealed)).toBe(text);
      expect(secrets.encrypt('token', text)).not.toBe(sealed);
      expect(() => secrets.decrypt('other', sealed)).toThrow();
      expect(() => createSecrets('cd'.repeat(32)).decrypt('token', sealed)).toThrow();
    }),
  );
});
