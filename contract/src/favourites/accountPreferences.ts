import { z } from 'zod';
import { endpoint } from '../endpoint';
import { preferencesSchema } from '../planning';

export const preferencesApi = {
  read: endpoint({
    method: 'get',
    path: '/preferences',
    summary: "The customer's preferences, or null until some are stored",
    access: 'customer',
    response: z.object({ preferences: preferencesSchema.nullable() }),
  }),
  change: endpoint({
    method: 'put',
    path: '/preferences',
    summary: 'Set the given preferences, and leave the others as they are',
    access: 'customer',
    body: preferencesSchema.partial(),
    response: z.object({ preferences: preferencesSchema }),
  }),
};
