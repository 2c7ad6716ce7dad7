import type {ReactElement} from 'react';

import {
  Banner,
  Button,
  Card,
  IconTile,
  Row,
  RowGroup,
  Screen,
  SegmentedControl,
  SettingsRow,
  Stack,
  Tag,
  Text,
} from '../../../components';
import {MAX_IMPORT_ROW_COUNT} from '../../../domain';
import type {ImportKind} from '../../../features/imports/importRequests';
import {shareTemplate} from '../../../features/imports/shareCsv';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {formatNumber} from '../../../formatting';
import {useAppDispatch} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';
import {MAX_IMPORT_MB} from '../useImportDraft';
import {StepIndicator} from './StepIndicator';

const KIND_OPTIONS = [
  {value: 'products', label: 'Products'},
  {value: 'orders', label: 'Orders'},
] as const;

const INTRODUCTIONS = {
  products: {
    icon: 'tag-multiple-outline',
    title: 'Bring in your catalogue',
    sources: ['Shopify', 'WooCommerce', 'Square', 'Loyverse', 'Any spreadsheet'],
  },
  orders: {
    icon: 'clipboard-arrow-down-outline',
    title: 'Bring in your open orders',
    sources: ['Shopify', 'Etsy', 'Any spreadsheet'],
  },
} as const;

interface FileStepProps {
  kind: ImportKind;
  error: string | undefined;
  onChangeKind: (kind: ImportKind) => void;
  onChooseFile: () => Promise<void>;
}

export function FileStep({kind, error, onChangeKind, onChooseFile}: FileStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const offlineReason = useOfflineReason();
  const {icon, title, sources} = INTRODUCTIONS[kind];
  return (
    <Screen
      title="Import"
      footer={
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          disabledReason={offlineReason}
          onPress={onChooseFile}
        />
      }>
      <StepIndicator step="File" />
      <SegmentedControl
        label="What to import"
        options={KIND_OPTIONS}
        value={kind}
        onChange={onChangeKind}
      />
      {error !== undefined && (
        <Banner tone="danger" title="That file wasn't read" message={error} />
      )}
      <Card>
        <Stack align="center">
          <IconTile icon={icon} size={72} isRound />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            Choose a CSV or Excel file. You see what will change before anything is saved.
          </Text>
          <Row wrap justify="center">
            {sources.map(source => (
              <Tag key={source} label={source} />
            ))}
          </Row>
        </Stack>
      </Card>
      <RowGroup>
        <SettingsRow
          icon="file-table-outline"
          title="Get a blank template"
          subtitle="A sheet with the right column names"
          onPress={() => dispatch(shareTemplate(kind)).catch(showError)}
        />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        Up to {formatNumber(MAX_IMPORT_ROW_COUNT)} rows or {MAX_IMPORT_MB} MB. Importing the same
        file again adds nothing twice.
      </Text>
    </Screen>
  );
}
