import type { OperatorCustomer } from '../../../test/operator/company';
import type { Switches } from '../../../test/operator/switches';

/** The answer of GET /dev/operator. */
export interface OperatorReport {
  switches: Switches;
  customer: OperatorCustomer;
  /** Those made through Halto, as the operator has them. */
  bookings: {
    id: string;
    state: string;
    car: string;
    from: string;
    until: string;
    reports: string[];
  }[];
}
