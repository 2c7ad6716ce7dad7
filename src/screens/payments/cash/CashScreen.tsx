import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  GroupedRow,
  IconTile,
  List,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Stack,
} from '../../../components';
import {useCashHandIns} from '../../../features/payments/useCashHandIns';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {HistoryFooter} from '../../components/HistoryFooter';
import {CashBalances} from './CashBalances';
import {HandInRow} from './HandInRow';

export function CashScreen(): ReactElement {
  const refresh = useRefresh();
  const {handIns, historyStatus, loadMore} = useCashHandIns();
  return (
    <Screen title="Cash in hand" layout="fixed">
      <List
        data={handIns}
        keyExtractor={handIn => handIn.id}
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === handIns.length - 1}>
            <HandInRow handIn={item} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <CashBalances />
            <SectionHeader title="Past hand-ins" />
          </Stack>
        }
        ListEmptyComponent={historyStatus === 'complete' ? NoHandIns : null}
        ListFooterComponent={
          <HistoryFooter subject="hand-ins" status={historyStatus} onLoadMore={loadMore} />
        }
        ListFooterComponentStyle={handIns.length > 0 && styles.footer}
        onEndReached={historyStatus === 'more' ? loadMore : undefined}
        onRefresh={refresh}
      />
    </Screen>
  );
}

function NoHandIns(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title="No hand-ins yet"
        subtitle="Each one is listed here, with any difference."
        leading={<IconTile icon="history" tone="neutral" />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
});
