import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { ComponentType, ReactElement } from 'react';
import { create } from 'zustand';
import type { Billing, Entitlement, PurchaseResult } from '../../../mobile/src/device/billing';
import { PaymentDialog, type PaymentDialogProps } from './PaymentDialog';
import type { Quote, TestCard } from './testCards';

const ENTITLEMENTS_KEY = 'local-store.entitlements';
const MOST_ENTITLEMENTS = 5;

async function restore(): Promise<Entitlement[]> {
  return JSON.parse((await AsyncStorage.getItem(ENTITLEMENTS_KEY)) ?? '[]') as Entitlement[];
}

async function remember(entitlement: Entitlement): Promise<void> {
  const latest = [...(await restore()), entitlement].slice(-MOST_ENTITLEMENTS);
  await AsyncStorage.setItem(ENTITLEMENTS_KEY, JSON.stringify(latest));
}

/** The phone's side of the local store. Mount `PaymentSheet` beside the app. */
export function createLocalBilling(controlUrl: string): {
  billing: Billing;
  PaymentSheet: ComponentType;
} {
  const store = axios.create({ baseURL: `${controlUrl}/dev/payments` });
  const useSheet = create<{ open: PaymentDialogProps | null }>(() => ({ open: null }));

  async function askForCard(quote: Quote): Promise<TestCard | null> {
    const card = await new Promise<TestCard | null>(onChoose =>
      useSheet.setState({ open: { quote, onChoose } }),
    );
    useSheet.setState({ open: null });
    return card;
  }

  async function purchase(productCode: string, passengers: number): Promise<PurchaseResult> {
    const item = { productCode, passengers };
    const { data: quote } = await store.get<Quote | null>('/quote', { params: item });
    if (!quote) return { outcome: 'refused', reason: 'The store does not sell this product.' };

    const card = await askForCard(quote);
    if (!card) return { outcome: 'dismissed' };

    const { data: result } = await store.post<PurchaseResult>('/purchases', { ...item, card });
    if (result.outcome === 'paid') await remember({ ...item, receipt: result.receipt });
    return result;
  }

  function PaymentSheet(): ReactElement | null {
    const { open } = useSheet();
    return open && <PaymentDialog {...open} />;
  }

  return { billing: { purchase, restore }, PaymentSheet };
}
