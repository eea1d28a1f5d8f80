import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { carBooking } from '../../../../../test/fixtures/sharing';
import { ApiError } from '../../../api';
import { ReportProblemScreenView } from './ReportProblemScreen.view';

const meta = {
  title: 'Sharing/Report a problem',
  component: ReportProblemScreenView,
  args: {
    booking: carBooking(),
    form: { kind: undefined, comment: '' },
    errors: {},
    sending: { pending: false, error: null },
    onChange: action('change'),
    onSend: action('send'),
  },
} satisfies Meta<typeof ReportProblemScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Incomplete: Story = {
  args: {
    errors: {
      kind: 'Choose what kind of problem it is.',
      comment: 'Say in a few words what is wrong.',
    },
  },
};
export const Urgent: Story = { args: { form: { kind: 'accident', comment: '' } } };
export const InDoubt: Story = {
  args: {
    form: { kind: 'damage', comment: 'The left mirror is cracked.' },
    sending: { pending: false, error: new ApiError('unreachable') },
  },
};
