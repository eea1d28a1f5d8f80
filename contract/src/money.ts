const moneyFormats = new Map<string, Intl.NumberFormat>();

/** "€3.40". */
export function formatMoney(cents: number, currency: string): string {
  const format =
    moneyFormats.get(currency) ?? new Intl.NumberFormat('en-GB', { style: 'currency', currency });
  moneyFormats.set(currency, format);

  return format.format(cents / 100);
}
