import { z } from 'zod';
import type { CarshareSettings } from '../../../../settings/carshare';
import { OperatorFault, type Caller, type FaultKind } from '../CarshareOperator';

const FAULT_KINDS: Record<number, FaultKind | undefined> = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  405: 'unsupported',
  409: 'conflict',
  410: 'gone',
  428: 'customerBlocked',
  501: 'unsupported',
};

/** A gateway gives these when it has not heard back from the operator. */
const GATEWAY_STATUSES = [502, 504];

const neverConnectedSchema = z.object({
  cause: z.object({ code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']) }),
});

const errorSchema = z.object({ errorcode: z.int() });

interface TompCall<Answer> {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  body?: object;
  answer: z.ZodType<Answer>;
}

export type TompClient = <Answer>(
  caller: Pick<Caller, 'language' | 'deadline'> & Partial<Caller>,
  call: TompCall<Answer>,
) => Promise<Answer>;

export function createTompClient({
  url,
  apiKey,
  maasId,
  apiVersion,
}: CarshareSettings['tomp']): TompClient {
  return async ({ accessToken, language, deadline }, { method, path, body, answer }) => {
    const response = await fetch(url + path, {
      method,
      signal: deadline,
      // A redirect would carry our key to wherever it points.
      redirect: 'error',
      headers: {
        Api: 'TOMP',
        'Api-Version': apiVersion,
        'maas-id': maasId,
        'X-API-Key': apiKey,
        Accept: 'application/json',
        'Accept-Language': language === 'en' ? language : `${language}, en;q=0.5`,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    }).catch((cause: unknown) => {
      const replyLost = !neverConnectedSchema.safeParse(cause).success;
      throw new OperatorFault('unavailable', 'It gave no answer.', { cause, replyLost });
    });

    if (response.status === 401 && !accessToken) {
      await response.body?.cancel();
      throw new OperatorFault('unavailable', 'It refuses CARSHARE_API_KEY or CARSHARE_MAAS_ID.');
    }
    return readAnswer(response, answer);
  };
}

async function readAnswer<Answer>(response: Response, schema: z.ZodType<Answer>): Promise<Answer> {
  // A 204 and most refusals have no body, and the parser's error would quote a broken one.
  const body: unknown = await response.json().catch(() => undefined);

  if (!response.ok) {
    const errorcode = errorSchema.safeParse(body).data?.errorcode ?? 'none';
    throw new OperatorFault(
      FAULT_KINDS[response.status] ?? 'unavailable',
      `It answered with status ${response.status} (error code: ${errorcode}).`,
      { replyLost: GATEWAY_STATUSES.includes(response.status) },
    );
  }

  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;

  const [{ path, code }] = parsed.error.issues;
  throw new OperatorFault('unavailable', `Its answer is not TOMP at "${path.join('.')}": ${code}`, {
    replyLost: true,
  });
}
