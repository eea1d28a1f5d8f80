import { createRoot } from 'react-dom/client';
import './fonts.css';
import './page.css';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no #root.');
const root = createRoot(container);

// A wide window holds the panel and this same page again, in a frame as narrow as a phone.
const wide = matchMedia('(min-width: 760px)');
const panelOnly = new URLSearchParams(location.search).has('panel');

if (wide.matches || panelOnly) {
  const { startWorkbench } = await import('./panel/startWorkbench');
  startWorkbench(root, { withPhone: !panelOnly });
} else {
  wide.addEventListener('change', () => location.reload());
  const { startPhone } = await import('./phone/startPhone');
  await startPhone(root);
}
