import { rentalKmSchema, t } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChipGroup, Section, TextField } from '../../../../components/ui';
import { formatAmount } from '../../../../utils';

const USUAL_KM = [10, 25, 50, 100];
const WIDTH_FOR_ALL_CHIPS = 390;

function parseKm(text: string): ReturnType<typeof rentalKmSchema.safeParse> {
  // "1.000" is a thousand to some riders and one to `Number`.
  return rentalKmSchema.safeParse(/^\d+$/.test(text.trim()) ? Number(text) : NaN);
}

interface DistanceChoiceProps {
  km: number;
  onChange: (km: number) => void;
}

export function DistanceChoice({ km, onChange }: DistanceChoiceProps): ReactElement {
  const isNarrow = useWindowDimensions().width < WIDTH_FOR_ALL_CHIPS;
  const usual = isNarrow ? USUAL_KM.slice(0, -1) : USUAL_KM;
  const options = usual.map(value => ({ value, label: formatAmount(value, 'kilometres') }));
  const [typed, setTyped] = useState(usual.includes(km) ? null : String(km));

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
    <Section title={t('sharing.distance.title')}>
      <ChipGroup
        label={t('sharing.distance.label')}
        options={[...options, { value: null, label: t('sharing.distance.other') }]}
        value={typed === null ? km : null}
        onChange={choose}
      />
      {typed !== null && (
        <TextField
          label={t('sharing.distance.field')}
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
