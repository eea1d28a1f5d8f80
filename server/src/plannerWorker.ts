export { work } from './features/planning/worker';
