export function RideSection(): null {
  return null;
}
