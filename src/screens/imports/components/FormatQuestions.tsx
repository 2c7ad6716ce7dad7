import type {ReactElement} from 'react';

import {RadioRow, RowGroup, Stack} from '../../../components';
import type {ImportOptions} from '../../../features/imports/importRequests';
import type {ImportDraft} from '../useImportDraft';

const DECIMAL_OPTIONS = [
  {value: 'point', label: 'Decimal point', example: '1,234.50'},
  {value: 'comma', label: 'Decimal comma', example: '1.234,50'},
] as const;

const DATE_OPTIONS = [
  {value: 'day_first', label: 'Day first', example: '31/01/2027'},
  {value: 'month_first', label: 'Month first', example: '01/31/2027'},
] as const;

const QUESTIONS = [
  {
    code: 'ambiguous_number',
    option: 'decimal_separator',
    label: 'Numbers',
    answers: DECIMAL_OPTIONS,
  },
  {code: 'ambiguous_date', option: 'date_order', label: 'Dates', answers: DATE_OPTIONS},
] as const;

interface FormatQuestionsProps {
  draft: ImportDraft;
  onAnswer: (options: ImportOptions) => unknown;
}

/** Asks how the file writes numbers or dates. A question stays, so that its answer can be changed. */
export function FormatQuestions({
  draft: {request, preview},
  onAnswer,
}: FormatQuestionsProps): ReactElement[] {
  const questions = QUESTIONS.filter(
    ({code, option}) => preview.problem?.code === code || request.options[option],
  );
  return questions.map(({option, label, answers}) => (
    <Stack key={option} role="radiogroup" aria-label={label}>
      <RowGroup>
        {answers.map(answer => (
          <RadioRow
            key={answer.value}
            title={answer.label}
            subtitle={`Like ${answer.example}`}
            isChecked={request.options[option] === answer.value}
            onPress={() => onAnswer({[option]: answer.value})}
          />
        ))}
      </RowGroup>
    </Stack>
  ));
}
