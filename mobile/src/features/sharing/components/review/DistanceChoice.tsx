import { rentalKmSchema } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { ChipGroup, Section, TextField } from '../../../../components/ui';

const USUAL_KM = [10, 25, 50, 100];
const OPTIONS = [
  ...USUAL_KM.map(km => ({ value: km, label: `${km} km` })),
  { value: null, label: 'Other' },
];

function parseKm(text: string): ReturnType<typeof rentalKmSchema.safeParse> {
  // "1.000" is a thousand to some riders and one to `Number`.
  return rentalKmSchema.safeParse(/^\d+$/.test(text.trim()) ? Number(text) : NaN);
}

interface DistanceChoiceProps {
  km: number;
  onChange: (km: number) => void;
}

export function DistanceChoice({ km, onChange }: DistanceChoiceProps): ReactElement {
  const [typed, setTyped] = useState(USUAL_KM.includes(km) ? null : String(km));

  function choose(value: number | null): void {
    setTyped(value === null ? (typed ?? '') : null);
    if (value !== null) onChange(value);
  }

  function type(text: string): void {
    setTyped(text);
    const { data } = parseKm(text);
    if (data !== undefined) onChange(data);
  }

  return (
    <Section title="How far will you drive?">
      <ChipGroup
        label="Distance"
        options={OPTIONS}
        value={typed === null ? km : null}
        onChange={choose}
      />
      {typed !== null && (
        <TextField
          label="Kilometres, there and back"
          value={typed}
          placeholder={String(km)}
          error={typed && parseKm(typed).error?.issues[0].message}
          onChangeText={type}
          inputMode="numeric"
          enterKeyHint="done"
          autoFocus={typed === ''}
        />
      )}
    </Section>
  );
}
