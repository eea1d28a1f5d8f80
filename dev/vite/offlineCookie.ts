/** Sent while the simulated phone has no connection. Cookies ignore ports, so its name holds one. */
export function offlineCookie(port: number): string {
  return `halto-offline-${port}=yes`;
}
