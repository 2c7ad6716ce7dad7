import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Field,
  GroupedRow,
  List,
  Screen,
  SegmentedControl,
  Stack,
} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatReorderText} from '../../../features/reports/reorderText';
import {usePlatform} from '../../../platform';
import {useGetReorderListQuery} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectBusiness} from '../../../sync';
import {useErrorToast} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {ReportLoader} from '../components/ReportLoader';
import {ReorderRow} from './ReorderRow';
import {ReorderSummary} from './ReorderSummary';

const COVER_LABEL = 'Stock should last';
const DEFAULT_COVER_DAY_COUNT = 14;
const COVER_OPTIONS = [
  {value: 7, label: '1 week'},
  {value: 14, label: '2 weeks'},
  {value: 28, label: '4 weeks'},
  {value: 56, label: '8 weeks'},
];

export function ReorderListScreen(): ReactElement {
  const {sharing} = usePlatform();
  const {today} = useFormatter();
  const business = useAppSelector(selectBusiness);
  const showError = useErrorToast();
  const [coverDays, setCoverDays] = useState(DEFAULT_COVER_DAY_COUNT);
  const query = useGetReorderListQuery({coverDays});
  const list = query.currentData;
  const items = list?.items ?? [];

  const footer = list && business && items.length > 0 && (
    <Button
      label="Share list"
      icon="share-variant-outline"
      onPress={() =>
        sharing.shareText(formatReorderText(list, business.name, today)).catch(showError)
      }
    />
  );

  return (
    <Screen title="Reorder list" layout="fixed" footer={footer}>
      <List
        data={items}
        keyExtractor={item => item.product_id}
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <ReorderRow item={item} />
          </GroupedRow>
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <Field label={COVER_LABEL}>
              <SegmentedControl
                label={COVER_LABEL}
                options={COVER_OPTIONS}
                value={coverDays}
                onChange={setCoverDays}
              />
            </Field>
            <ReportLoader query={query}>
              {loadedList => <ReorderSummary list={loadedList} />}
            </ReportLoader>
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
