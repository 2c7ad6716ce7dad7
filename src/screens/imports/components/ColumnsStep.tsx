import {useState, type ReactElement} from 'react';

import {
  Banner,
  Button,
  RowGroup,
  Screen,
  SectionHeader,
  SettingsRow,
  useBackHandler,
} from '../../../components';
import {listUnusedHeaders} from '../../../features/imports/columnMapping';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {formatCount, joinDetails} from '../../../formatting';
import {SOURCE_LABELS} from '../labels';
import {FieldList} from './FieldList';
import {FormatQuestions} from './FormatQuestions';
import {StepIndicator} from './StepIndicator';
import type {StepProps} from './stepProps';

export function ColumnsStep({
  draft,
  isLoading,
  onChangeOptions,
  onBack,
  onContinue,
}: StepProps): ReactElement {
  const {request, preview} = draft;
  const offlineReason = useOfflineReason();
  // Edits stay on the phone until the user continues, since each preview uploads the file.
  const [fields, setFields] = useState(request.options.fields);
  const hasEdits = fields !== request.options.fields;
  const problemReason = preview.problem && 'See the message at the top';
  // A store's export has dozens of columns that the importer ignores by design.
  const unusedHeaders =
    preview.source === 'sheet' ? listUnusedHeaders(preview.columns, fields ?? preview.fields) : [];
  useBackHandler(true, onBack);

  async function confirmColumns(): Promise<void> {
    const latestPreview = hasEdits ? await onChangeOptions({fields}) : preview;
    if (latestPreview?.problem === null) {
      onContinue();
    }
  }

  return (
    <Screen
      title="Import"
      onLeadingPress={onBack}
      footer={
        <Button
          label="Continue"
          isLoading={isLoading}
          disabledReason={hasEdits ? offlineReason : problemReason}
          onPress={confirmColumns}
        />
      }>
      <StepIndicator step="Columns" />
      <RowGroup>
        <SettingsRow
          icon="file-check-outline"
          tone="success"
          title={request.file.name}
          subtitle={joinDetails(
            SOURCE_LABELS[preview.source],
            formatCount(preview.columns.length, 'column'),
          )}
        />
      </RowGroup>
      {preview.problem && <Banner tone="warning" message={preview.problem.message} />}
      <FormatQuestions draft={draft} onAnswer={answer => onChangeOptions({...answer, fields})} />
      <SectionHeader title="Check the columns" />
      {unusedHeaders.length > 0 && (
        <Banner
          title={`${formatCount(unusedHeaders.length, 'column is', 'columns are')} left out`}
          message={unusedHeaders.join(', ')}
        />
      )}
      <FieldList fields={fields ?? preview.fields} columns={preview.columns} onChange={setFields} />
    </Screen>
  );
}
