import type { OperatorCustomer } from '../../../test/operator/company';

/** Signs in on the stand-in operator's page. Halto itself knows no such login. */
export const TEST_CUSTOMER: OperatorCustomer = {
  id: '204817',
  email: 'driver@example.org',
  password: 'lindauto',
};
