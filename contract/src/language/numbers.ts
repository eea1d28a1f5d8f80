import { currentCatalogue } from './languages';

// Making a format takes far longer than using it.
const formats = new Map<string, Intl.NumberFormat>();

function numberFormat(currency?: string): Intl.NumberFormat {
  const { locale } = currentCatalogue();
  const key = `${locale} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, currency ? { style: 'currency', currency } : {});

  formats.set(key, format);
  return format;
}

/** "1.4" or "1,4". */
export function formatNumber(value: number): string {
  return numberFormat().format(value);
}

/** "€3.40" or "3,40 €". */
export function formatMoney(cents: number, currency: string): string {
  return numberFormat(currency).format(cents / 100);
}
