import { z } from 'zod';
import { doneSchema, instantSchema, typedText } from './basics';
import { endpoint } from './endpoint';
import { t } from './language';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: () => t('account.refusal.addressTooLong') })
  .regex(z.regexes.html5Email, {
    error: () => t('account.refusal.badAddress'),
    abort: true,
  })
  .regex(/\.[^.@]+$/, { error: () => t('account.refusal.badAddress') });

/** People copy a code with the spaces around it, or type it in two groups. */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), {
    error: () => t('account.refusal.badCode'),
  });

export const displayNameSchema = typedText(80);

export const userSchema = z.object({
  id: z.uuid(),
  authSubject: z.string(),
  displayName: z.string(),
  email: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const accountApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: doneSchema,
  }),
  signIn: endpoint({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Trade a mailed code for a token, creating the account on first use',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
    access: 'customer',
    response: doneSchema,
  }),
  read: endpoint({
    method: 'get',
    path: '/me',
    summary: "The customer's profile",
    access: 'customer',
    response: userSchema,
  }),
  update: endpoint({
    method: 'put',
    path: '/me',
    summary: "Change the customer's name",
    access: 'customer',
    body: z.object({ displayName: displayNameSchema }),
    response: userSchema,
  }),
};
