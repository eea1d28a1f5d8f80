export function LiveSection(): null {
  return null;
}
