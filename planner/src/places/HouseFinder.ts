import { getOrCompute } from '../timetable/lists';
import type { EntryIndex, Gazetteer } from './gazetteer';
import { plainHouseNumber } from './text/query';
import { textAt, type TextId } from './text/texts';

interface HouseMatches {
  /** The very number, else a range such as 81-85 that holds it. */
  exact: number | null;
  /** Others that share its digits, such as 83a for 83. */
  related: number[];
}

interface HouseNumber {
  plain: string;
  digits: number;
  /** NaN unless it is a range. */
  upTo: number;
}

export class HouseFinder {
  /** Millions of houses share a few thousand numbers. */
  private readonly numbers = new Map<TextId, HouseNumber>();

  constructor(private readonly gazetteer: Gazetteer) {}

  find(street: EntryIndex, typed: string): HouseMatches {
    const { firstHouse, houses, texts } = this.gazetteer;
    const { digits } = readNumber(typed);
    const related: number[] = [];
    let [same, range]: (number | null)[] = [null, null];

    for (let house = firstHouse[street]; house < firstHouse[street + 1]; house++) {
      const text = houses.number[house];
      const number = getOrCompute(this.numbers, text, () => readNumber(textAt(texts, text)));

      if (number.plain === typed) same = house;
      else if (range === null && rangeHolds(number, digits)) range = house;
      else if (number.digits === digits) related.push(house);
    }
    return { exact: same ?? range, related };
  }
}

function readNumber(text: string): HouseNumber {
  const plain = plainHouseNumber(text);
  return { plain, digits: parseInt(plain, 10), upTo: Number(plain.split('-')[1]) };
}

/** A range from odd to odd or from even to even is one side of the street. */
function rangeHolds({ digits: low, upTo: high }: HouseNumber, number: number): boolean {
  return low <= number && number <= high && (low % 2 !== high % 2 || low % 2 === number % 2);
}
