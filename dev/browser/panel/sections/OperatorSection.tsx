export function OperatorSection(): null {
  return null;
}
