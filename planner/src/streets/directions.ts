import type { StreetStep, Turn } from '@halto/contract';
import { CENTIMETRES_PER_METRE, type Plane } from './network';
import { bearing, spotAlong, toPoint, turnAngle, type Spot } from './plane';

/** A part of a route that has one name. */
export interface Section {
  street: string;
  stairs: boolean;
  centimetres: number;
  spots: Spot[];
}

/** A section shorter than this, such as a crossing, is not worth a step of its own. */
const BRIEF_METRES = { named: 15, unnamed: 30 };
/** A turn is judged by the course over this distance, so kerbs and kinks do not count. */
const SIGHT_METRES = 20;
/** A corner this sharp gets a step even if the name stays. */
const CORNER_DEGREES = 65;

/** Street-by-street steps, whose distances add up to the route's. */
export function directions(sections: readonly Section[], plane: Plane): StreetStep[] {
  const streets = joinWhere(sections, goesOn);
  const steps = joinWhere(withoutBriefOnes(streets), goesOn);

  let passed = 0;
  return steps.map(({ street, stairs, centimetres, spots }, at) => {
    const metresBefore = Math.round(passed / CENTIMETRES_PER_METRE);
    passed += centimetres;

    return {
      ...toPoint(plane, spots[0]),
      turn: at === 0 ? 'start' : turnOf(angleBetween(steps[at - 1], steps[at])),
      street: street || null,
      stairs,
      distanceMetres: Math.round(passed / CENTIMETRES_PER_METRE) - metresBefore,
    };
  });
}

function goesOn(before: Section, after: Section): boolean {
  if (before.stairs || after.stairs) return before.stairs === after.stairs;
  return before.street === after.street && Math.abs(angleBetween(before, after)) < CORNER_DEGREES;
}

function joinWhere(sections: readonly Section[], belongs: typeof goesOn): Section[] {
  const joined: Section[] = [];
  for (const section of sections) {
    const last = joined.at(-1);
    if (last && belongs(last, section)) {
      last.centimetres += section.centimetres;
      last.spots.push(...section.spots);
    } else {
      joined.push({ ...section, spots: [...section.spots] });
    }
  }
  return joined;
}

/** Their length goes to a neighbour. Their shape is left out, so the turn is from street to street. */
function withoutBriefOnes(sections: readonly Section[]): Section[] {
  const longest = sections.reduce((a, b) => (b.centimetres > a.centimetres ? b : a));
  const kept: Section[] = [];
  let leading = 0;

  for (const section of sections) {
    const briefMetres = section.street ? BRIEF_METRES.named : BRIEF_METRES.unnamed;
    const last = kept.at(-1);

    if (
      section.stairs ||
      section === longest ||
      section.centimetres >= briefMetres * CENTIMETRES_PER_METRE
    ) {
      kept.push({ ...section, centimetres: section.centimetres + (last ? 0 : leading) });
    } else if (last) {
      last.centimetres += section.centimetres;
    } else {
      leading += section.centimetres;
    }
  }
  return kept;
}

function angleBetween(before: Section, after: Section): number {
  const lookingBack = before.spots.toReversed();
  return turnAngle(
    bearing(spotAlong(lookingBack, SIGHT_METRES), lookingBack[0]),
    bearing(after.spots[0], spotAlong(after.spots, SIGHT_METRES)),
  );
}

function turnOf(angle: number): Turn {
  const side = angle < 0 ? 'left' : 'right';
  const degrees = Math.abs(angle);

  if (degrees < 25) return 'straight';
  if (degrees < 55) return `slight_${side}`;
  if (degrees < 130) return side;
  return degrees < 170 ? `sharp_${side}` : 'u_turn';
}
