import type { ReactElement } from 'react';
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

export function PlanScreen(): ReactElement {
  return (
    <PlanScreenView form={<FormSection />}>
      <FavouritesSection />
      <NearbySection />
    </PlanScreenView>
  );
}
