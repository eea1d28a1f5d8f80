export { departureBoard } from './departureBoard';
