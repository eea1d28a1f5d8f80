import type { Meta, StoryObj } from '@storybook/react-vite';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { action } from 'storybook/actions';
import {
  Badge,
  Banner,
  Button,
  ChipGroup,
  CountBadge,
  Dialog,
  IconTile,
  KeyValueRow,
  List,
  ListRow,
  Row,
  Screen,
  Section,
  TextField,
  UnderlineTabs,
} from '.';

const meta: Meta = { title: 'Kit' };
export default meta;

const onPress = action('press');
const choice = {
  label: 'Section',
  options: ['Wallet', 'Check in', 'Monthly ticket'].map(label => ({ label, value: label })),
  value: 'Wallet',
  onChange: action('choose'),
};

export const Parts: StoryObj = {
  render: () => (
    <Screen
      title="Kit"
      toolbar={<UnderlineTabs {...choice} />}
      footer={<Button label="Confirm" onPress={onPress} />}
    >
      <Banner tone="good" icon={CircleCheck} title="Confirmed" message="Starts in 6 h." />
      <Row wrap>
        <Badge label="Platform 2" />
        <Badge label="Valid" tone="good" />
        <Badge label="Tight transfer" tone="warning" />
        <CountBadge count={2} label="2 unread messages" />
      </Row>
      <ChipGroup {...choice} />
      <TextField label="E-mail" defaultValue="rider@example" error="Enter a whole address." />
      <Section title="Rows" action={{ label: 'Edit', onPress }}>
        <List>
          <ListRow
            leading={<IconTile source={CarFront} tone="car" square />}
            title="Renault Zoe"
            subtitle="Small · 5 seats"
            trailing="340 m"
            onPress={onPress}
          />
          <KeyValueRow label="3 h at €2.50" value="€7.50" />
          <KeyValueRow label="Estimated price" value="€14.50" strong />
          <ListRow icon={X} title="Cancel booking" danger onPress={onPress} />
        </List>
      </Section>
    </Screen>
  ),
};

export const Confirmation: StoryObj = {
  render: () => (
    <Dialog title="Cancel this booking?" message="It is free until 12:00." onClose={onPress}>
      <Button label="Cancel booking" variant="danger" onPress={onPress} />
      <Button label="Keep it" variant="secondary" onPress={onPress} />
    </Dialog>
  ),
};
