import type { Secrets } from '../../../secrets';
import type { Grant, Instructions, LinkChecks, Tokens } from '../operator/CarshareOperator';

export interface EndedLink extends Grant {
  referencesToCancel: string[];
}

interface Sealables {
  'link checks': Omit<LinkChecks, 'state'>;
  'link tokens': Tokens;
  'ended link': EndedLink;
  'car instructions': Instructions;
}

export function seal<Purpose extends keyof Sealables>(
  secrets: Secrets,
  purpose: Purpose,
  value: Sealables[Purpose],
): string {
  return secrets.encrypt(purpose, JSON.stringify(value));
}

/** Null too for what was sealed under another SECRET_KEY: riders then simply link again. */
export function unseal<Purpose extends keyof Sealables>(
  secrets: Secrets,
  purpose: Purpose,
  sealed: string | null,
): Sealables[Purpose] | null {
  try {
    return sealed === null ? null : JSON.parse(secrets.decrypt(purpose, sealed));
  } catch {
    return null;
  }
}
