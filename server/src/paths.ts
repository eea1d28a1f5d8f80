import { fileURLToPath } from 'node:url';

// This file and the built bundle both lie one folder below the server's own.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
