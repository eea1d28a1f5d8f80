export const TEST_CARDS = {
  approving: 'Test card that approves',
  refusing: 'Test card that refuses',
};

export type TestCard = keyof typeof TEST_CARDS;

/** What the local store asks for a product. */
export interface Quote {
  name: string;
  amountCents: number;
  currency: string;
}
