import { keyOf } from './words';

/** What a town's main station is called, by locals or by visitors, as `wordsOf` spells it. */
const WORDS = [
  '(main|central) ((rail|railway|train) )?stat(ion|io|i)?',
  'hbf|hb|hauptbf|hauptbahnh(of)?',
  'centraal( station)?|centralstation(en)?|(gare |stazione )?centrale',
  'dworzec (glowny|pkp)|hlavni nadrazi|paarautatieasema',
].join('|');

/** Every main station goes by this, whatever its name. */
export const MAIN_STATION_KEY = keyOf('main station');

/** A stop called "Główna" is on a main street, but a rider who types it may mean the station. */
export const TYPED_MAIN_STATION = new RegExp(String.raw`\b(${WORDS}|glown[ay]$)\b`);

export const MAIN_STATION_NAME = new RegExp(
  `(^| )(${WORDS})$|^(central|grand central( terminal)?|(penn|union) station)$`,
);
