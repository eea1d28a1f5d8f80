import { afterEach, expect, test } from 'vitest';
import { z } from 'zod';
import { followLanguage, formatDate, formatMoney, formatNumber, pickLanguage, t } from '..';

afterEach(() => followLanguage(() => 'en'));

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['fr-FR', 'DE_ch'], 'de'],
  [['fr', 'constructor'], 'en'],
  [[], 'en'],
])('someone who reads %j gets "%s"', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});

test('texts, plurals, numbers, money, dates and input errors follow the language', () => {
  followLanguage(() => 'de');

  expect(t('formats.spoken.minutes', { count: 1, amount: '1' })).toBe('1 Minute');
  expect(t('formats.spoken.minutes', { count: 2, amount: '2' })).toBe('2 Minuten');
  expect(formatNumber(1.4)).toBe('1,4');
  expect(formatMoney(340, 'EUR')).toBe('3,40\u00a0€');
  expect(formatDate('2027-02-28T23:30Z', 'Europe/Berlin', 'longDay')).toBe('1. März 2027');
  expect(z.int().safeParse('x').error?.message).toContain('Ungültige Eingabe');
});

test("a feed's or a rider's words stay as they are", () => {
  const platform = '$t(formats.today) {{former}} $& <b>';

  expect(t('formats.platform.changed', { platform, former: '2' })).toBe(`${platform} (was 2)`);
});
