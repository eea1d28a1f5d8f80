import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Root } from 'react-dom/client';
import '../controls.css';
import { Panel } from './Panel';
import './workbench.css';

export function startWorkbench(root: Root, { withPhone }: { withPhone: boolean }): void {
  root.render(
    <QueryClientProvider client={new QueryClient()}>
      <main className="workbench">
        {withPhone && <iframe title="Halto" src="/" />}
        <Panel />
      </main>
    </QueryClientProvider>,
  );
}
