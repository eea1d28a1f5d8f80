import { useEffect, type ReactElement } from 'react';
import { now } from '../../../store';
import { formatDayTime, formatMoney } from '../../../utils';
import { FavouritesSection } from '../../favourites';
import { PlanForm } from '../components/form/PlanForm';
import { NearbyStops } from '../components/NearbyStops';
import { useNearbyStops } from '../hooks/useNearbyStops';
import { usePlanForm } from '../hooks/usePlanForm';
import { PlanScreenView } from './PlanScreen.view';

// Each part reads its own data, so filling the form in does not redraw a long list of stops.
function FormSection(): ReactElement {
  return <PlanForm {...usePlanForm()} />;
}

function NearbySection(): ReactElement {
  return <NearbyStops {...useNearbyStops()} />;
}

/** The first use of `Intl` loads its locale data, which would hold up the first results. */
function warmUpFormats(): void {
  formatDayTime(now());
  formatMoney(0, 'EUR');
}

export function PlanScreen(): ReactElement {
  useEffect(warmUpFormats, []);

  return (
    <PlanScreenView form={<FormSection />}>
      <FavouritesSection />
      <NearbySection />
    </PlanScreenView>
  );
}
