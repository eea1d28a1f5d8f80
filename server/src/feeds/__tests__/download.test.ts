import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { listen, type FetchHandler } from '../../http/listen';
import { download } from '../download';

const options = { maxBytes: 10_000, timeoutMs: 30_000, signal: new AbortController().signal };

async function serve(handler: FetchHandler) {
  const listener = await listen(handler, { host: '127.0.0.1', port: 0 });
  onTestFinished(listener.close);
  return listener.url;
}

test('follows a redirect, but never with a key', async () => {
  const keysSeen: unknown[] = [];
  const elsewhere = await serve(request => {
    keysSeen.push(request.headers.get('x-api-key'));
    return new Response('feed');
  });
  const url = await serve(() => Response.redirect(elsewhere));

  expect(String(await download(url, options))).toBe('feed');
  await expect(download(url, { ...options, headers: { 'x-api-key': 'key' } })).rejects.toThrow(
    'final address',
  );
  expect(keysSeen).toEqual([null]);
});

test('the size limit counts unpacked bytes', async () => {
  const url = await serve(
    () =>
      new Response(gzipSync(Buffer.alloc(1_000_000)), { headers: { 'content-encoding': 'gzip' } }),
  );

  await expect(download(url, options)).rejects.toThrow('larger than 10000 bytes');
});

test('gives up on a feed that never answers', async () => {
  const url = await serve(
    ({ signal }) =>
      new Promise(resolve => signal.addEventListener('abort', () => resolve(new Response()))),
  );

  await expect(download(url, { ...options, timeoutMs: 50 })).rejects.toThrow(
    'did not answer in time',
  );
});
