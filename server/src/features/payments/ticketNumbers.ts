import { randomInt } from 'node:crypto';

// Crockford's base 32, which has no letter that reads like a digit.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 12;

/** Such as `7K3M-9QX2-B41D`. */
export function newTicketNumber(): string {
  return inGroups(
    Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  );
}

/** A number as someone typed it, in the form in which it is stored. */
export function readTicketNumber(typed: string): string {
  const characters = typed.toUpperCase().replace(/[^A-Z\d]/g, '');
  return inGroups(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}

function inGroups(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}
