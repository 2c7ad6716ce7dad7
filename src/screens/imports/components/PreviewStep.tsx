import type {ReactElement} from 'react';

import {Banner, Button, Screen, useBackHandler} from '../../../components';
import {countImportedItems} from '../../../features/imports/importRequests';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {formatCount} from '../../../formatting';
import {ITEM_NOUNS} from '../labels';
import {PreviewOptions} from './PreviewOptions';
import {ReportCounts} from './ReportCounts';
import {ReportList} from './ReportList';
import {StepIndicator} from './StepIndicator';
import type {StepProps} from './stepProps';

export function PreviewStep({
  draft,
  isLoading,
  onChangeOptions,
  onBack,
  onContinue,
}: StepProps): ReactElement {
  const {kind} = draft.request;
  const {report, notices} = draft.preview;
  const offlineReason = useOfflineReason();
  const itemCount = countImportedItems(report.counts);
  useBackHandler(true, onBack);

  return (
    <Screen
      title="Import"
      layout="fixed"
      onLeadingPress={onBack}
      footer={
        <Button
          label={`Import ${formatCount(itemCount, ITEM_NOUNS[kind])}`}
          isLoading={isLoading}
          disabledReason={itemCount === 0 ? 'This file changes nothing' : offlineReason}
          onPress={onContinue}
        />
      }>
      <ReportList report={report}>
        <StepIndicator step="Preview" />
        <ReportCounts kind={kind} counts={report.counts} />
        {notices.map(notice => (
          <Banner key={notice} message={notice} />
        ))}
        <PreviewOptions draft={draft} onChangeOptions={onChangeOptions} />
      </ReportList>
    </Screen>
  );
}
