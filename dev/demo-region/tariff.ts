/** Seestadt and Bergen lie in other zones, so the RE 1 leaves the tariff area. */
export const DEMO_TARIFF = {
  currency: 'EUR',
  zones: ['100', '110', '120'],
  products: [
    {
      code: 'single',
      name: 'Single ticket',
      validMinutes: 90,
      centsByZonesTouched: [280, 340, 460],
    },
    { code: 'day', name: 'Day ticket', validUntil: '03:00', centsByZonesTouched: [680, 820, 1090] },
  ],
};
