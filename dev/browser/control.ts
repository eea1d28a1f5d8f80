/** Calls the development control server, which the page reaches under /dev. */
export async function control<Answer = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: unknown,
): Promise<Answer> {
  const response = await fetch(`/dev${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} /dev${path} answered ${response.status}. ${text}`);

  return JSON.parse(text || 'null');
}

export interface DevInfo {
  demo: boolean;
  staffEmail: string;
  consoleUrl: string;
}
