import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  GroupedRow,
  List,
  Screen,
  SearchField,
  SegmentedControl,
  Stack,
  type Option,
} from '../../../components';
import {useCustomerList, type CustomerSort} from '../../../features/customers/useCustomerList';
import {spacing} from '../../../theme';
import {HistoryFooter} from '../../components/HistoryFooter';
import {CustomerListEmptyState} from './CustomerListEmptyState';
import {CustomerRow} from './CustomerRow';

const SORT_OPTIONS: Option<CustomerSort>[] = [
  {value: 'recent', label: 'Recent'},
  {value: 'spent', label: 'Most spent'},
  {value: 'owed', label: 'Owing'},
];

export function CustomerListScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<CustomerSort>('recent');
  const list = useCustomerList(search, sort);
  const {customers, historyStatus, loadMore, refetch} = list;
  const isOffline = historyStatus === 'offline';

  return (
    <Screen title="Customers" layout="fixed">
      <Stack gap="sm" style={styles.controls}>
        <SearchField placeholder="Name or phone" value={search} onChangeText={setSearch} />
        {isOffline ? (
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            message="You're offline, so these are recent customers only, without totals."
          />
        ) : (
          <SegmentedControl label="Sort" options={SORT_OPTIONS} value={sort} onChange={setSort} />
        )}
      </Stack>
      <List
        key={sort}
        data={customers}
        keyExtractor={customer => customer.customer_key}
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === customers.length - 1}>
            <CustomerRow customer={item} />
          </GroupedRow>
        )}
        onRefresh={refetch}
        onEndReached={historyStatus === 'more' ? loadMore : undefined}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={<CustomerListEmptyState list={list} search={search} sort={sort} />}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          customers.length > 0 && !isOffline ? (
            <HistoryFooter subject="customers" status={historyStatus} onLoadMore={loadMore} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {padding: spacing.lg, paddingBottom: spacing.sm},
  content: {paddingTop: spacing.xs},
  footer: {paddingTop: spacing.md},
});
