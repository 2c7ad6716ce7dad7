import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Banner, EmptyState, ProgressBar, Screen, Stack, Text} from '../../../components';
import type {ImportKind} from '../../../features/imports/importRequests';
import {formatNumber} from '../../../formatting';
import {generatedApi, useGetImportQuery, type ImportJob} from '../../../services/generatedApi';
import {ResultStep} from './ResultStep';

const POLLING_INTERVAL_MS = 500;

interface JobStepProps {
  kind: ImportKind;
  startedJob: ImportJob;
  onRetry: () => unknown;
}

export function JobStep({kind, startedJob, onRetry}: JobStepProps): ReactElement {
  const query = {id: startedJob.id};
  const {data: job = startedJob} = generatedApi.endpoints.getImport.useQueryState(query);
  const {error} = useGetImportQuery(query, {pollingInterval: job.report ? 0 : POLLING_INTERVAL_MS});

  if (job.report) {
    return (
      <ResultStep
        kind={kind}
        report={job.report}
        hasFailed={job.status === 'failed'}
        onRetry={onRetry}
      />
    );
  }
  return (
    <Screen title="Import" leading="close">
      {error !== undefined && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="Can't check progress right now. The import carries on."
        />
      )}
      <EmptyState
        icon="tray-arrow-down"
        title={`Importing ${kind}`}
        message="You can leave this screen, and your team can keep working.">
        <Stack gap="sm" style={styles.progress}>
          <ProgressBar
            label="Import progress"
            value={job.processed_count}
            max={job.total_count}
            color="link"
          />
          <Text variant="captionStrong" color="muted" align="center">
            {formatNumber(job.processed_count)} of {formatNumber(job.total_count)}
          </Text>
        </Stack>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({progress: {alignSelf: 'stretch'}});
