import type { Root } from 'react-dom/client';
import { Phone } from './Phone';
import './phone.css';
import { startSystem } from './system';

export async function startPhone(root: Root): Promise<void> {
  await startSystem();
  root.render(<Phone />);
}
