export { wholeRun } from './wholeRun';
