import type { Region } from '@halto/contract';
import { useDevice } from '../../../device';
import { useRegion } from '../../../store';

/** Whether any of these can be bought. Until the server has been reached, it is taken to sell. */
export function useIsOnSale(...goods: (keyof Region['onSale'])[]): boolean {
  const { billing } = useDevice();
  const onSale = useRegion()?.onSale;
  return billing !== null && goods.some(good => onSale?.[good] ?? true);
}
