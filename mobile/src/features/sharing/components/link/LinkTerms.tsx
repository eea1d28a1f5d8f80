import { t } from '@halto/contract';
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
      title: t('sharing.linkTerms.signIn', { operator }),
      subtitle: t('sharing.linkTerms.signInText', { operator }),
    },
    {
      icon: IdCard,
      title: t('sharing.linkTerms.shared'),
      subtitle: t('sharing.linkTerms.sharedText'),
    },
    {
      icon: Calendar,
      title: t('sharing.linkTerms.books'),
      subtitle: t('sharing.linkTerms.booksText', { operator }),
    },
    { icon: X, title: t('sharing.linkTerms.unlink'), subtitle: t('sharing.linkTerms.unlinkText') },
  ];

  return (
    <List>
      {terms.map(term => (
        <ListRow key={term.title} {...term} iconColor="primary" />
      ))}
    </List>
  );
}
