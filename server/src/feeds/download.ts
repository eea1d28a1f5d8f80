/** Its message is fit for /health: it never holds the feed's address, which may carry a key. */
export class DownloadError extends Error {
  constructor(
    message: string,
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface DownloadOptions {
  maxBytes: number;
  timeoutMs: number;
  signal: AbortSignal;
  headers?: Record<string, string>;
}

async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;

  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new DownloadError(`It is larger than ${maxBytes} bytes.`, null);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Fetches a feed within limits of time and unpacked size. */
export async function download(url: string, options: DownloadOptions): Promise<Buffer> {
  const timeout = AbortSignal.timeout(options.timeoutMs);
  const signal = AbortSignal.any([options.signal, timeout]);

  // A redirect would carry a key in a header on to whichever host it names.
  const { headers = {} } = options;
  const redirect = Object.keys(headers).length > 0 ? 'manual' : 'follow';

  try {
    const response = await fetch(url, { headers, redirect, signal });
    if (response.ok) return await readBody(response, options.maxBytes);

    await response.body?.cancel();
    const message = response.headers.has('location')
      ? 'It redirects, and a feed with a key needs its final address.'
      : `It answered with status ${response.status}.`;
    throw new DownloadError(message, response.status);
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    const message = timeout.aborted ? 'It did not answer in time.' : 'It cannot be reached.';
    throw new DownloadError(message, null, { cause: error });
  }
}
