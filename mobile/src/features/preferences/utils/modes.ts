import { modeSchema, type Mode, type RoutingPreferences } from '@halto/contract';

type ModeChoice = Pick<RoutingPreferences, 'modes' | 'bikeCarriage'>;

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

/** Taking a bike along implies cycling. */
export function withBikeCarriage(choice: ModeChoice, bikeCarriage: boolean): ModeChoice {
  const { modes } = bikeCarriage ? withMode(choice, 'bike', true) : choice;
  return { modes, bikeCarriage };
}
