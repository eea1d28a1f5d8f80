/** Hermes has no `crypto`. These ids need only differ from each other, and guard nothing. */
export function randomUuid(): string {
  const hexDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, hexDigit);
}
