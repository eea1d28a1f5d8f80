import { z } from 'zod';
import { doneSchema, instantSchema } from '../basics';
import { endpoint } from '../endpoint';

export const LINK_ATTEMPT_MINUTES = 10;

const providerSchema = z.object({ provider: z.string().min(1).max(200) });

const linkedAccountSchema = providerSchema.extend({
  userId: z.uuid(),
  operator: z.string(),
  externalId: z.string(),
  linkedAt: instantSchema,
  status: z.enum(['linked', 'expired']),
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export const linkedAccountsApi = {
  start: endpoint({
    method: 'post',
    path: '/linked-accounts',
    summary: "Start linking an operator's account",
    access: 'customer',
    body: providerSchema,
    response: z.object({ authorizationUrl: z.string(), redirectUri: z.string() }),
  }),
  complete: endpoint({
    method: 'post',
    path: '/linked-accounts/complete',
    summary: 'Finish the link with the address that the consent page led to',
    access: 'customer',
    body: z.object({ callbackUrl: z.url().max(8000) }),
    response: doneSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/linked-accounts',
    summary: "The customer's linked accounts",
    access: 'customer',
    response: z.object({ linkedAccounts: z.array(linkedAccountSchema) }),
  }),
  unlink: endpoint({
    method: 'delete',
    path: '/linked-accounts/{provider}',
    summary: 'Unlink an account; its upcoming bookings stay with the operator',
    access: 'customer',
    params: providerSchema,
    response: doneSchema,
  }),
};
