import type { Billing } from '../../mobile/src/device';
import type { Sales } from '../api/handlers/sales';
import { renderApp } from './renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** The app, signed in, on a phone that pays at the stand-in's store. */
export async function renderShop({
  owns,
  ...options
}: AppOptions & { owns?: Partial<Sales> } = {}) {
  let sales: Sales;
  const billing: Billing = {
    purchase: (...item) => sales.billing.purchase(...item),
    restore: () => sales.billing.restore(),
  };

  const app = await renderApp({
    signedIn: true,
    ...options,
    device: { billing, ...options.device },
    prepare(api) {
      sales = Object.assign(api.controls.sales, structuredClone(owns));
      return options.prepare?.(api);
    },
  });
  return { ...app, sales: app.api.controls.sales as Sales };
}
