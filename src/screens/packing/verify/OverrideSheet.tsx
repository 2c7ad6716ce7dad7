import {useFormik} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {
  Banner,
  createValidator,
  FieldError,
  FormTextField,
  RadioRow,
  RowGroup,
} from '../../../components';
import {isLinePacked, MAX_TEXT_LENGTH, type OrderLine, type PackingOverride} from '../../../domain';
import type {OverrideInput} from '../../../features/packing/packingActions';
import {
  countPackedUnits,
  countRemainingUnits,
  getRemainingQty,
} from '../../../features/packing/packingProgress';
import {formatCount, formatNumber} from '../../../formatting';
import {FormSheet} from '../../components/forms/FormSheet';

const NAMED_LINE_COUNT = 3;

interface OverrideValues {
  packing_override: PackingOverride | null;
  reason: string;
}

interface OverrideSheetProps {
  lines: OrderLine[];
  onSubmit: (override: OverrideInput) => Promise<void>;
  onClose: () => void;
}

const validate = createValidator<OverrideValues>(
  Joi.object({
    packing_override: Joi.string().messages({'*': 'Choose where the items are'}),
    reason: Joi.string().trim().messages({'*': 'Give a reason'}),
  }),
);

function describeUnscannedLines(lines: OrderLine[]): string {
  const unscannedLines = lines.filter(line => !isLinePacked(line));
  const names = unscannedLines
    .slice(0, NAMED_LINE_COUNT)
    .map(line => `${formatNumber(getRemainingQty(line))} × ${line.name}`)
    .join(', ');
  const otherCount = unscannedLines.length - NAMED_LINE_COUNT;
  return otherCount > 0 ? `${names} and ${formatCount(otherCount, 'more product')}` : names;
}

export function OverrideSheet({lines, onSubmit, onClose}: OverrideSheetProps): ReactElement {
  const form = useFormik<OverrideValues>({
    initialValues: {packing_override: null, reason: ''},
    validate,
    onSubmit: async ({packing_override, reason}) => {
      if (packing_override) {
        await onSubmit({packing_override, reason: reason.trim()});
      }
    },
  });
  const isParcelEmpty = countPackedUnits(lines) === 0;
  const choiceError = form.touched.packing_override && form.errors.packing_override;
  const getChoiceProps = (choice: PackingOverride) => ({
    isChecked: form.values.packing_override === choice,
    onPress: () => form.setFieldValue('packing_override', choice),
  });

  return (
    <FormSheet
      title="Override"
      form={form}
      submitLabel="Override and mark packed"
      onClose={onClose}>
      <Banner
        tone="warning"
        title={`${formatCount(countRemainingUnits(lines), 'item')} not scanned`}
        message={describeUnscannedLines(lines)}
      />
      <RowGroup>
        <RadioRow
          title="In the parcel"
          subtitle="The order goes out complete."
          {...getChoiceProps('in_parcel')}
        />
        <RadioRow
          title="Missing"
          subtitle={
            isParcelEmpty
              ? 'Nothing is packed yet. If everything is missing, cancel the order.'
              : 'Taken off the order and its total.'
          }
          isDisabled={isParcelEmpty}
          {...getChoiceProps('missing')}
        />
      </RowGroup>
      {choiceError ? <FieldError message={choiceError} /> : null}
      <FormTextField
        name="reason"
        label="Reason"
        hint="Shown on the order's timeline"
        background="surface"
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
