import {
  carProblemSchema,
  MAX_PROBLEM_LENGTH,
  t,
  type CarBooking,
  type CarProblem,
} from '@halto/contract';
import type { ReactElement } from 'react';
import type { ActionState } from '../../../api';
import {
  Banner,
  Button,
  ChipGroup,
  OptionalText,
  Screen,
  Section,
  TextField,
} from '../../../components/ui';
import { dotted } from '../../../utils';
import { CallButton } from '../components/CallButton';
import { FailureBanner } from '../components/FailureBanner';
import { failureTitle } from '../utils/failureTitle';

/** With any other, the rider is stuck, and a written report may lie unread for hours. */
const CAN_WAIT: CarProblem['kind'][] = ['damage', 'dirty', 'other'];

export interface ProblemForm {
  kind: CarProblem['kind'] | undefined;
  comment: string;
}

interface ReportProblemScreenViewProps {
  booking: CarBooking;
  form: ProblemForm;
  errors: Partial<Record<keyof ProblemForm, string>>;
  sending: ActionState;
  onChange: (form: ProblemForm) => void;
  onSend: () => void;
}

export function ReportProblemScreenView(props: ReportProblemScreenViewProps): ReactElement {
  const { booking, form, errors, sending, onChange, onSend } = props;
  const hotline = { operator: booking.operator, phone: booking.operatorPhone };
  const kinds = carProblemSchema.shape.kind.options.map(value => ({
    value,
    label: t(`sharing.report.kind.${value}`),
  }));

  const footer = (
    <>
      {sending.error && (
        <FailureBanner
          {...hotline}
          title={failureTitle('report', sending.error)}
          error={sending.error}
        />
      )}
      <Button
        label={t('sharing.report.send', { operator: booking.operator })}
        busy={sending.pending}
        onPress={onSend}
      />
    </>
  );

  return (
    <Screen
      title={t('sharing.report.title')}
      subtitle={dotted(booking.car.name, booking.plate)}
      footer={footer}
    >
      <Section title={t('sharing.report.question')}>
        <ChipGroup
          label={t('sharing.report.kinds')}
          options={kinds}
          value={form.kind}
          onChange={kind => onChange({ ...form, kind })}
        />
        <OptionalText variant="caption" color="danger" role="alert">
          {errors.kind}
        </OptionalText>
      </Section>
      {form.kind && !CAN_WAIT.includes(form.kind) && (
        <Banner
          tone="warning"
          title={form.kind === 'accident' ? t('sharing.report.emergency') : undefined}
          message={t('sharing.report.urgent')}
        >
          <CallButton {...hotline} />
        </Banner>
      )}
      <TextField
        label={t('sharing.report.comment')}
        hint={t('sharing.report.hint', { operator: booking.operator })}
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
