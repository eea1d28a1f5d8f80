import { accountApi } from '@halto/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { rider } from '../../fixtures';
import { Refusal, type StandIn } from '../standIn';

export function install({ on, sessions }: StandIn): { mailedCodes: Map<string, string> } {
  const users = new Map([[rider.email, { ...rider }]]);
  const mailedCodes = new Map<string, string>();

  on(accountApi.requestCode, ({ body }) => {
    mailedCodes.set(body.email, String(randomInt(100_000, 1_000_000)));
    return {};
  });

  on(accountApi.signIn, ({ body: { email, code } }) => {
    if (mailedCodes.get(email) !== code)
      throw new Refusal(400, 'wrong_code', 'This code is wrong or has expired.');
    mailedCodes.delete(email);

    const user = users.get(email) ?? { ...rider, id: randomUUID(), displayName: '', email };
    const token = randomUUID();
    users.set(email, user);
    sessions.set(token, user);
    return { token, user };
  });

  on(accountApi.signOut, (_, user) => {
    for (const [token, owner] of sessions) if (owner === user) sessions.delete(token);
    return {};
  });

  on(accountApi.read, (_, user) => user);
  on(accountApi.update, ({ body }, user) => Object.assign(user, body));

  return { mailedCodes };
}
