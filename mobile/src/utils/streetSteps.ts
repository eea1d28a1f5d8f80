import { t, type StreetStep } from '@halto/contract';

/** "Turn left into Marktstraße". */
export function describeStep({ turn, street, stairs, sign }: StreetStep): string {
  if (sign) return t(stairs ? 'journey.step.signedStairs' : 'journey.step.signs', { sign });
  if (stairs) return t(`journey.step.stairs.${turn}`);
  return street ? t(`journey.step.street.${turn}`, { street }) : t(`journey.step.turn.${turn}`);
}
