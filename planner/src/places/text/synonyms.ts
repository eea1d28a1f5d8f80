/** Short forms that stand for several words, or that are words of their own elsewhere. */
const SYNONYMS = [
  ['st', 'street'],
  ['st', 'sankt', 'saint'],
  ['pl', 'platz'],
  ['pl', 'place'],
  ['av', 'ave', 'avenue'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['blvd', 'boulevard'],
  ['pkwy', 'parkway'],
  ['ctr', 'center', 'centre'],
  ['bway', 'broadway'],
  ['hwy', 'highway'],
  ['hts', 'heights'],
  ['jct', 'junction'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['e', 'east'],
  ['s', 'south'],
  ['w', 'west'],
  ['uni', 'universitat', 'university'],
  ...'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'
    .split(' ')
    .map((ordinal, at) => [ordinal, `${at + 1}`]),
];

/** What visitors ask for, and what local names call it. Two words stand as one. */
const TRANSLATIONS = new Map(
  Object.entries({
    airport: 'flughafen lentoasema lotnisko portlotniczy aeroport',
    busstation: 'busbahnhof bushof zob linjaautoasema dworzecautobusowy',
    castle: 'schloss zamek chateau',
    cemetery: 'friedhof hautausmaa cmentarz',
    cityhall: 'townhall rathaus kaupungintalo ratusz',
    hospital: 'krankenhaus klinikum klinik sairaala szpital',
    lotnisko: 'portlotniczy',
    oldtown: 'altstadt staremiasto',
    townhall: 'cityhall rathaus kaupungintalo ratusz',
    university: 'yliopisto uniwersytet',
  }),
);

export function synonymsOf(word: string): string[] {
  return SYNONYMS.filter(group => group.includes(word)).flat();
}

export function translationsOf(word: string): string[] {
  return TRANSLATIONS.get(word)?.split(' ') ?? [];
}
