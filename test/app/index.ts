export { poll } from './poll';
export { renderApp, tap } from './renderApp';
