/** Seestadt and Bergen lie in other zones, so the RE 1 leaves the tariff area. */
export const DEMO_TARIFF = {
  currency: 'EUR',
  zones: ['100', '110', '120'],
  products: [
    {
      code: 'single',
      name: { en: 'Single ticket', de: 'Einzelticket' },
      validMinutes: 90,
      centsByZonesTouched: [280, 340, 460],
    },
    {
      code: 'day',
      name: { en: 'Day ticket', de: 'Tagesticket' },
      validUntil: '03:00',
      centsByZonesTouched: [680, 820, 1090],
    },
    {
      code: 'group',
      name: { en: 'Group day ticket', de: 'Gruppen-Tagesticket' },
      validUntil: '03:00',
      groupSize: 5,
      centsByZonesTouched: [1290, 1560, 1990],
    },
  ],
  monthly: {
    name: { en: 'Nationwide monthly ticket', de: 'Bundesweites Monatsticket' },
    cents: 6300,
  },
};
