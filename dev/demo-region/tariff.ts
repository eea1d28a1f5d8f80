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
    {
      code: 'group',
      name: 'Group day ticket',
      validUntil: '03:00',
      groupSize: 5,
      centsByZonesTouched: [1290, 1560, 1990],
    },
  ],
  monthly: { name: 'Nationwide monthly ticket', cents: 6300 },
};
