import Calendar from 'lucide-react-native/icons/calendar';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { List, ListRow } from '../../../../components/ui';

export function LinkTerms({ operator }: { operator: string }): ReactElement {
  const terms = [
    {
      icon: ShieldCheck,
      title: `You sign in at ${operator}`,
      subtitle: `Halto does not store your ${operator} password.`,
    },
    {
      icon: IdCard,
      title: 'What is shared',
      subtitle: 'Your customer number, and the bookings you make here with their costs.',
    },
    {
      icon: Calendar,
      title: 'Halto books in your name',
      subtitle: `${operator} bills you as it does today.`,
    },
    { icon: X, title: 'Unlink at any time', subtitle: 'Under Account, Linked accounts.' },
  ];

  return (
    <List>
      {terms.map(term => (
        <ListRow key={term.title} {...term} iconColor="primary" />
      ))}
    </List>
  );
}
