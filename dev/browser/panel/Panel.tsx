import type { ReactElement } from 'react';
import { ClockSection } from './sections/ClockSection';
import { InboxSection } from './sections/InboxSection';
import { JourneysSection } from './sections/JourneysSection';
import { LiveSection } from './sections/LiveSection';
import { LogSection } from './sections/LogSection';
import { OperatorSection } from './sections/OperatorSection';
import { PhoneSection } from './sections/PhoneSection';
import { PositionSection } from './sections/PositionSection';
import { RideSection } from './sections/RideSection';
import { StaffSection } from './sections/StaffSection';

export function Panel(): ReactElement {
  return (
    <section className="panel controls" aria-label="Development panel">
      <h1>Development panel</h1>
      <JourneysSection />
      <InboxSection />
      <PositionSection />
      <PhoneSection />
      <ClockSection />
      <LogSection />
      <LiveSection />
      <OperatorSection />
      <RideSection />
      <StaffSection />
    </section>
  );
}
