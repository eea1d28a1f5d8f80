import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { catalogues } from '../contract/src/language/catalogues';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(texts, prefix = ''): Record<string, string> {
  const entries = Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : Object.entries(flatten(text, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function productSource() {
  return ['contract/src', 'planner/src', 'server/src', 'mobile/src', 'mobile/scripts']
    .map(folder => join(import.meta.dirname, '..', folder))
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file)))
    .filter(file => /\.tsx?$/.test(file) && !/__tests__|\.stories\./.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
}

const english = flatten(catalogues.en.texts);
const placeholdersOf = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();

describe.each(Object.entries(catalogues))('the catalogue "%s"', (language, { texts }) => {
  const own = flatten(texts);

  test('has every text, in each plural form of its language, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap(key =>
      PLURAL.test(key) ? forms.map(form => key.replace(PLURAL, `_${form}`)) : key,
    );

    expect(wanted.filter(key => !own[key]?.trim())).toEqual([]);
    expect(Object.keys(own).filter(key => !wanted.includes(key))).toEqual([]);
  });

  test('fills in the same values as English', () => {
    const differing = Object.entries(own).filter(([key, text]) => {
      const known = placeholdersOf(english[key.replace(PLURAL, '_other')] ?? '');
      const used = placeholdersOf(text);
      // A singular may do without its number.
      const mayOmit = PLURAL.test(key) && !key.endsWith('_other');
      return used.some(name => !known.includes(name)) || (!mayOmit && used.length < known.length);
    });

    expect(differing).toEqual([]);
  });
});

test('the product uses every text', () => {
  const source = productSource();
  // A key that ends in a variable, such as `formats.vehicle.${vehicle}`, uses a whole group.
  const groups = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(([, template]) => {
    const fixedParts = template.split(/\$\{.*?}/).map(part => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('[^.]+')}$`);
  });
  const keys = Object.keys(english).map(key => key.replace(PLURAL, ''));

  expect(
    keys.filter(
      key =>
        !source.includes(`'${key}'`) &&
        !source.includes(`"${key}"`) &&
        !groups.some(group => group.test(key)),
    ),
  ).toEqual([]);
});
