import {useState, type ReactElement} from 'react';

import {startImport, type ImportRequest} from '../../features/imports/importRequests';
import type {ScreenProps} from '../../navigation/routes';
import type {ImportJob} from '../../services/generatedApi';
import {useAppDispatch} from '../../store';
import {useErrorToast} from '../../sync/hooks';
import {ColumnsStep} from './components/ColumnsStep';
import {FileStep} from './components/FileStep';
import {JobStep} from './components/JobStep';
import {PreviewStep} from './components/PreviewStep';
import {useImportDraft} from './useImportDraft';

export function ImportScreen({route, navigation}: ScreenProps<'Import'>): ReactElement {
  const kind = route.params?.kind ?? 'products';
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const {draft, isLoading, fileError, chooseFile, changeOptions, discardDraft} = useImportDraft();
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const [job, setJob] = useState<ImportJob>();

  const submitImport = (request: ImportRequest) =>
    dispatch(startImport(request)).then(setJob, showError);

  if (!draft) {
    return (
      <FileStep
        kind={kind}
        error={fileError}
        onChangeKind={value => navigation.setParams({kind: value})}
        onChooseFile={() => chooseFile(kind)}
      />
    );
  }
  if (job) {
    return (
      <JobStep
        key={job.id}
        kind={kind}
        startedJob={job}
        onRetry={() => submitImport(draft.request)}
      />
    );
  }
  const stepProps = {draft, isLoading, onChangeOptions: changeOptions};
  return areColumnsConfirmed ? (
    <PreviewStep
      {...stepProps}
      onBack={() => setAreColumnsConfirmed(false)}
      onContinue={() => submitImport(draft.request)}
    />
  ) : (
    <ColumnsStep
      {...stepProps}
      onBack={discardDraft}
      onContinue={() => setAreColumnsConfirmed(true)}
    />
  );
}
