import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';

const BIKE = 'Take my bike along';

test.each([
  [[BIKE], { cycling: true, bike: true }],
  [[BIKE, BIKE], { cycling: false, bike: false }],
  [['Cycling', BIKE, BIKE], { cycling: true, bike: false }],
  [[BIKE, 'Cycling'], { cycling: false, bike: false }],
])('switching %j leaves %j', async (switches, { cycling, bike }) => {
  const app = await renderApp();
  await app.open('Preferences');

  for (const name of switches) await tap(name, 'switch');

  expect(screen.getByRole('switch', { name: 'Cycling', checked: cycling })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: BIKE, checked: bike })).toBeOnTheScreen();
});
