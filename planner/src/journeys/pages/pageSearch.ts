import type { Direction, SearchRequest } from '../../search';
import { findApproaches, type Approaches } from '../approaches';
import type { Errand, World } from '../errand';
import { searchRequestFor } from '../searchRequest';
import { shorterThanWholeWay, withoutFarStops, type IsShorter } from './wholeWay';

export interface PageSearch {
  errand: Errand;
  approaches: Approaches;
  request: SearchRequest;
  isShorter: IsShorter;
}

export function pageSearchFor(world: World, errand: Errand, direction: Direction): PageSearch {
  const isShorter = shorterThanWholeWay(world, errand);
  const approaches = withoutFarStops(findApproaches(world, errand), isShorter);
  const request = searchRequestFor(world, errand, approaches, direction);
  return { errand, approaches, request, isShorter };
}
