import { t, type NearbyCar } from '@halto/contract';
import type { ReactElement } from 'react';
import { Chip, Row } from '../../../../components/ui';
import type { CarFilter } from '../../utils/carFilter';

interface CarFiltersProps {
  cars: NearbyCar[];
  filter: CarFilter;
  onChange: (filter: CarFilter) => void;
}

const TRAITS = [
  ['electric', 'sharing.car.fuel.electric'],
  ['automatic', 'sharing.car.gearbox.automatic'],
] as const;

export function CarFilters({ cars, filter, onChange }: CarFiltersProps): ReactElement {
  const { classes } = filter;
  // A chosen class keeps its chip when none of it is free, so that it can be switched off.
  const offered = [
    ...new Set([...cars.flatMap(({ car }) => car.carClass ?? []), ...classes]),
  ].sort();
  const toggled = (name: string): string[] =>
    classes.includes(name) ? classes.filter(other => other !== name) : [...classes, name];

  return (
    <Row wrap gap="xs" role="group" aria-label={t('sharing.find.filters')}>
      {offered.map(name => (
        <Chip
          key={name}
          role="checkbox"
          label={name}
          selected={classes.includes(name)}
          onPress={() => onChange({ ...filter, classes: toggled(name) })}
        />
      ))}
      {TRAITS.map(([trait, label]) => (
        <Chip
          key={trait}
          role="checkbox"
          label={t(label)}
          selected={filter[trait]}
          onPress={() => onChange({ ...filter, [trait]: !filter[trait] })}
        />
      ))}
    </Row>
  );
}
