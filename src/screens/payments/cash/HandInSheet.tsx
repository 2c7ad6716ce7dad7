import {useFormik} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {
  Card,
  createAmountSchema,
  createValidator,
  FormMoneyField,
  FormTextField,
  Row,
  Text,
  useToast,
  ValueRow,
} from '../../../components';
import {formatPlainAmount, MAX_TEXT_LENGTH, parseAmount, type Member} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {useQueueChange} from '../../../sync/hooks';
import {FormSheet} from '../../components/forms/FormSheet';
import {DifferenceTag} from './DifferenceTag';

interface HandInSheetProps {
  driver: Member;
  onClose: () => void;
}

export function HandInSheet({driver, onClose}: HandInSheetProps): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  const {currency, formatMoney} = useFormatter();
  const expectedCents = driver.cash_in_hand_cents;

  const form = useFormik<{amount: string; note: string}>({
    initialValues: {amount: formatPlainAmount(expectedCents, currency), note: ''},
    validate: createValidator(Joi.object({amount: createAmountSchema(currency)})),
    async onSubmit({amount, note}) {
      const isQueued = await queueChange({
        type: 'cash.hand_in',
        driver_member_id: driver.id,
        expected_cents: expectedCents,
        received_cents: parseAmount(amount, currency) ?? 0,
        note: note.trim() || null,
      });
      if (isQueued) {
        showToast('Hand-in recorded');
        onClose();
      }
    },
  });
  const countedCents = parseAmount(form.values.amount, currency) ?? 0;

  return (
    <FormSheet
      title={`Cash from ${driver.name}`}
      form={form}
      submitLabel="Record hand-in"
      onClose={onClose}>
      <Card gap="sm">
        <ValueRow label="Expected" value={formatMoney(expectedCents)} isStrong />
        <Row accessible justify="space-between">
          <Text color="muted">Difference</Text>
          <DifferenceTag cents={countedCents - expectedCents} />
        </Row>
      </Card>
      <FormMoneyField
        name="amount"
        label="Cash counted"
        background="surface"
        currency={currency}
        hint="The expected cash is cleared, and any difference is kept on record."
        selectTextOnFocus
      />
      <FormTextField
        name="note"
        label="Note (optional)"
        background="surface"
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
