/** Riders read a `reason` as it is, so it must be in the phone's language. */
export type PurchaseResult =
  | { outcome: 'paid'; receipt: string }
  | { outcome: 'refused'; reason: string }
  | { outcome: 'dismissed' };

/** Something paid for that the store still holds. */
export interface Entitlement {
  productCode: string;
  passengers: number;
  receipt: string;
}

export interface Billing {
  purchase(productCode: string, passengers: number): Promise<PurchaseResult>;
  restore(): Promise<Entitlement[]>;
}
