import type { ReactElement } from 'react';
import { List, ListRow, Section, Text, type IconSource } from '../../../components/ui';

export interface Fact {
  icon: IconSource;
  title: string;
  text: string;
}

export function FactList({ title, facts }: { title: string; facts: Fact[] }): ReactElement | null {
  if (facts.length === 0) return null;

  return (
    <Section title={title}>
      <List>
        {facts.map((fact, index) => (
          <ListRow
            key={index}
            icon={fact.icon}
            title={fact.title}
            subtitle={<Text color="textSecondary">{fact.text}</Text>}
          />
        ))}
      </List>
    </Section>
  );
}
