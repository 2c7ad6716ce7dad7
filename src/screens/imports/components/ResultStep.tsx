import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Button, IconTile, Screen, Stack, Text, useAnnouncement} from '../../../components';
import {countImportedItems, type ImportKind} from '../../../features/imports/importRequests';
import {formatCount} from '../../../formatting';
import {navigateToTab} from '../../../navigation/navigateToTab';
import type {ImportReport} from '../../../services/generatedApi';
import {ITEM_NOUNS} from '../labels';
import {ReportCounts} from './ReportCounts';
import {ReportList} from './ReportList';

interface ResultStepProps {
  kind: ImportKind;
  report: ImportReport;
  hasFailed: boolean;
  onRetry: () => unknown;
}

function NextStepButton({kind, report, hasFailed, onRetry}: ResultStepProps): ReactElement {
  const navigation = useNavigation();
  if (hasFailed) {
    return <Button label="Import the rest" icon="refresh" onPress={onRetry} />;
  }
  if (report.counts.waiting > 0) {
    return (
      <Button
        label="Match products"
        onPress={() => navigation.dispatch(StackActions.replace('OrdersToMatch'))}
      />
    );
  }
  const tab = kind === 'products' ? 'Catalogue' : 'Orders';
  return <Button label={`Open ${tab}`} onPress={() => navigateToTab(navigation, tab)} />;
}

function describeResult({kind, report: {counts}, hasFailed}: ResultStepProps): string {
  if (hasFailed) {
    return 'The server had a problem. What is listed here was saved, and trying again adds nothing twice.';
  }
  const summary = `${formatCount(countImportedItems(counts), ITEM_NOUNS[kind])} imported.`;
  return counts.waiting > 0
    ? `${summary} ${formatCount(counts.waiting, 'needs', 'need')} a product matched first.`
    : summary;
}

export function ResultStep(props: ResultStepProps): ReactElement {
  const {kind, report, hasFailed} = props;
  const title = hasFailed ? 'The import stopped early' : 'Import finished';
  useAnnouncement(title);
  return (
    <Screen title="Import" leading="close" layout="fixed" footer={<NextStepButton {...props} />}>
      <ReportList report={report}>
        <Stack gap="sm" align="center">
          <IconTile
            icon={hasFailed ? 'alert-outline' : 'check'}
            tone={hasFailed ? 'danger' : 'success'}
            size={64}
            isRound
          />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            {describeResult(props)}
          </Text>
        </Stack>
        <ReportCounts kind={kind} counts={report.counts} />
      </ReportList>
    </Screen>
  );
}
