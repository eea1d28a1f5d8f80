export const CONSOLE_PATH = '/console';

export function isConsolePath(path: string): boolean {
  return `${path}/`.startsWith(`${CONSOLE_PATH}/`);
}
