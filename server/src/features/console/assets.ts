import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { etag } from 'hono/etag';
import type { Pages } from './site';
import { STYLESHEET } from './views/stylesheet';

const require = createRequire(import.meta.url);

export function serveAssets(pages: Pages): void {
  const htmx = readFileSync(require.resolve('htmx.org/dist/htmx.min.js'));
  const inter = readFileSync(
    require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  );

  const assets = [
    { name: 'console.css', type: 'text/css; charset=utf-8', content: Buffer.from(STYLESHEET) },
    { name: 'htmx.js', type: 'text/javascript; charset=utf-8', content: htmx },
    { name: 'inter.woff2', type: 'font/woff2', content: inter },
  ];
  for (const { name, type, content } of assets) {
    pages.get(`/assets/${name}`, etag(), context =>
      context.body(content, 200, { 'Content-Type': type, 'Cache-Control': 'max-age=300' }),
    );
  }
}
