import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { payments } from '../../../../../dev/storybook/payment';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { paymentMethods } from '../../../../../test/fixtures/ticketing';
import { PaymentMethodsScreenView } from './PaymentMethodsScreen.view';

const meta = {
  title: 'Tickets/Payment methods',
  component: PaymentMethodsScreenView,
  args: {
    isOnSale: true,
    methods: loaded(paymentMethods),
    payment: payments.idle,
    isWaiting: false,
    onAdd: action('add'),
    onRemove: action('remove'),
  },
} satisfies Meta<typeof PaymentMethodsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Several: Story = {};
export const None: Story = { args: { methods: loaded([]) } };
export const Waiting: Story = { args: { methods: loaded([]), isWaiting: true } };
export const Refused: Story = { args: { payment: payments.refused } };
export const Loading: Story = { args: { methods: loading } };
export const Offline: Story = { args: { methods: offline } };
export const NotOnSale: Story = { args: { isOnSale: false, methods: loaded([]) } };
