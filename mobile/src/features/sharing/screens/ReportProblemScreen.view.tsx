import {
  carProblemSchema,
  MAX_PROBLEM_LENGTH,
  type CarBooking,
  type CarProblem,
} from '@halto/contract';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import {
  Banner,
  Button,
  ChipGroup,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../components/ui';
import { dotted } from '../../../utils';
import { CallButton } from '../components/CallButton';
import { FailureBanner } from '../components/FailureBanner';
import { failureTitle } from '../utils/failureTitle';
import { isUrgent, PROBLEM_NAMES } from '../utils/problemWords';

const KINDS = carProblemSchema.shape.kind.options.map(value => ({
  value,
  label: PROBLEM_NAMES[value],
}));

export interface ProblemForm {
  kind: CarProblem['kind'] | undefined;
  comment: string;
}

interface ReportProblemScreenViewProps {
  booking: CarBooking;
  form: ProblemForm;
  errors: Partial<Record<keyof ProblemForm, string>>;
  sending: { pending: boolean; error: ApiError | null };
  onChange: (form: ProblemForm) => void;
  onSend: () => void;
  onBack: () => void;
}

export function ReportProblemScreenView(props: ReportProblemScreenViewProps): ReactElement {
  const { booking, form, errors, sending, onChange, onSend, onBack } = props;
  const hotline = { operator: booking.operator, phone: booking.operatorPhone };

  const footer = (
    <>
      {sending.error && (
        <FailureBanner
          {...hotline}
          title={failureTitle('report', sending.error)}
          error={sending.error}
        />
      )}
      <Button label={`Send to ${booking.operator}`} busy={sending.pending} onPress={onSend} />
    </>
  );

  return (
    <Screen
      title="Report a problem"
      subtitle={dotted(booking.car.name, booking.plate)}
      onBack={onBack}
      footer={footer}
    >
      <Section title="What is wrong?">
        <ChipGroup
          label="Kind of problem"
          options={KINDS}
          value={form.kind}
          onChange={kind => onChange({ ...form, kind })}
        />
        {errors.kind ? (
          <Text variant="caption" color="danger" role="alert">
            {errors.kind}
          </Text>
        ) : null}
      </Section>
      {form.kind && isUrgent(form.kind) && (
        <Banner
          tone="warning"
          title={
            form.kind === 'accident'
              ? 'If anyone is hurt, call the emergency services first'
              : undefined
          }
          message="A report may not be read at once. For help now, call."
        >
          <CallButton {...hotline} />
        </Banner>
      )}
      <TextField
        label="Describe it"
        hint={`This goes to ${booking.operator} with your booking number.`}
        multiline
        numberOfLines={4}
        textAlignVertical="top"
        maxLength={MAX_PROBLEM_LENGTH}
        editable={!sending.pending}
        value={form.comment}
        error={errors.comment}
        onChangeText={comment => onChange({ ...form, comment })}
      />
    </Screen>
  );
}
