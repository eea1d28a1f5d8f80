export { renderApp, tap } from './renderApp';
