import type { CarOperator } from '@halto/contract';
import type { Services } from '../../feature';
import type { Stations } from '../stations';
import type { TokenRefreshes } from './link/TokenRefreshes';
import type { InquiryBudget } from './offers/InquiryBudget';
import type { CarshareOperator } from './operator/CarshareOperator';

/** What car sharing works with once an operator is connected. */
export interface Context extends Services {
  stations: Stations;
  operator: CarshareOperator;
  profile: CarOperator;
  refreshes: TokenRefreshes;
  inquiries: InquiryBudget;
}
