export { Barrier, barriersFor, gatesAt } from './barriers';
export type { ChangeRules, StopLink } from './ChangeRules';
export * from './clock';
export type * from './request';
export { Router } from './Router';
export { Sweep } from './Sweep';
