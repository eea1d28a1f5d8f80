import type { Environment } from '@halto/server';

/** Signs in to the service console. Its code lands in the local inbox like any other. */
export const STAFF_EMAIL = 'staff@example.org';

export const DEVELOPMENT_SETTINGS: Environment = {
  // Fixed, so that sign-ins and tickets outlast a restart.
  SECRET_KEY: 'de'.repeat(32),
  MAIL_FROM: 'Halto <halto@example.org>',
  STAFF_EMAILS: STAFF_EMAIL,
  // Everything comes from one address here.
  RATE_LIMIT_PER_MINUTE: '1000000',
  SIGN_IN_CODES_PER_HOUR: '10000',
  LOG_LEVEL: 'warn',
};
