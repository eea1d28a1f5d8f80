import { modeSchema, type Mode, type RoutingPreferences } from '@halto/contract';

type ModeChoice = Pick<RoutingPreferences, 'modes' | 'bikeCarriage'>;

/** Taking a bike along implies cycling. It leaves `modes` alone, so the rider's own choice returns. */
export function usesMode({ modes, bikeCarriage }: ModeChoice, mode: Mode): boolean {
  return modes.includes(mode) || (mode === 'bike' && bikeCarriage);
}

/** A rider who does not cycle has no bike to take along. */
export function withMode(
  { modes, bikeCarriage }: ModeChoice,
  mode: Mode,
  isOn: boolean,
): ModeChoice {
  return {
    modes: modeSchema.options.filter(other => (other === mode ? isOn : modes.includes(other))),
    bikeCarriage: bikeCarriage && (mode !== 'bike' || isOn),
  };
}
