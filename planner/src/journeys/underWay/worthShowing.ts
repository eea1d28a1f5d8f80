import { hides, type Candidate } from '../choice/rule';

/** Those that a page would show, the best first. Of ways that are as good as each other, the first. */
export function worthShowing<Way extends Candidate>(ways: readonly Way[]): Way[] {
  return ways
    .filter(way => way === ways.find(({ end, effort }) => end === way.end && effort === way.effort))
    .filter(way => !ways.some(rival => hides(rival, way)))
    .sort((a, b) => a.end + a.effort - (b.end + b.effort));
}
