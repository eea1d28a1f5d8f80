// What another entry point needs to run the server with dependencies of its own.
export { createApp, type App } from './app';
export type { Clock } from './clock';
export { connectClient, migrateDatabase } from './db/migrate';
export { SetupError } from './errors';
export type * from './features/payments';
export { listen, type FetchHandler, type Listener } from './http/listen';
export { importInProcess } from './importInProcess';
export { startJobs } from './jobs/runner';
export { runCommand, waitForStopSignal } from './lifecycle';
export { createLog } from './log';
export {
  DEFAULT_CACHE_DIR,
  DEFAULT_PLANNER_WORKERS,
  loadEnvironment,
  readSettings,
  type Environment,
} from './settings';
