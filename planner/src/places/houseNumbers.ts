import type { Houses, Street } from './gazetteer';
import { plainHouseNumber } from './text/query';

interface HouseMatches {
  /** The very number, else a range such as 81-85 that holds it. */
  exact: number | null;
  /** Others that share its digits, such as 83a for 83. */
  related: number[];
}

export function findHouses(
  houses: Houses,
  { firstHouse, houseCount }: Street,
  typed: string,
): HouseMatches {
  const digits = parseInt(typed, 10);
  const related: number[] = [];
  let [same, range]: (number | null)[] = [null, null];

  for (let house = firstHouse; house < firstHouse + houseCount; house++) {
    const number = plainHouseNumber(houses.number[house]);
    if (number === typed) same = house;
    else if (range === null && rangeHolds(number, digits)) range = house;
    else if (parseInt(number, 10) === digits) related.push(house);
  }
  return { exact: same ?? range, related };
}

/** A range from odd to odd or from even to even is one side of the street. */
function rangeHolds(range: string, number: number): boolean {
  const [low, high] = range.split('-').map(Number);
  return low <= number && number <= high && (low % 2 !== high % 2 || low % 2 === number % 2);
}
