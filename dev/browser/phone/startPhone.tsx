import type { Root } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { Phone } from './Phone';
import './phone.css';
import { startSystem } from './system';

export async function startPhone(root: Root): Promise<void> {
  // As on a phone. Without it, a covered tab's buttons could still take the keyboard's focus.
  enableScreens();
  await startSystem();
  root.render(<Phone />);
}
