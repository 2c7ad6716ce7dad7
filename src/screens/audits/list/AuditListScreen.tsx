import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  EmptyState,
  GroupedRow,
  List,
  Screen,
  SectionHeader,
  Stack,
} from '../../../components';
import {selectOpenAudits} from '../../../features/audits/auditSelectors';
import {usePastAudits} from '../../../features/audits/usePastAudits';
import {useAppSelector} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {HistoryFooter} from '../../components/HistoryFooter';
import {useStartAudit} from '../useStartAudit';
import {OpenAuditSection} from './OpenAuditSection';
import {PastAuditRow} from './PastAuditRow';

export function AuditListScreen(): ReactElement {
  const refresh = useRefresh();
  const startAudit = useStartAudit();
  const hasOpenAudit = useAppSelector(state => selectOpenAudits(state).length > 0);
  const {audits, historyStatus, loadMore} = usePastAudits();

  const startButton = (
    <Button
      label={hasOpenAudit ? 'Start another audit' : 'Start audit'}
      icon="plus"
      variant={hasOpenAudit ? 'secondary' : 'primary'}
      onPress={() => startAudit()}
    />
  );

  if (!hasOpenAudit && audits.length === 0 && historyStatus === 'complete') {
    return (
      <Screen title="Stock audits" onRefresh={refresh} footer={startButton}>
        <EmptyState
          icon="clipboard-check-outline"
          title="No audits yet"
          message="Scan what's on your shelves and Packrun corrects the stock. You can keep selling while you count."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Stock audits" layout="fixed" footer={startButton}>
      <List
        data={audits}
        keyExtractor={audit => audit.id}
        onRefresh={refresh}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <OpenAuditSection isMainAction />
            {audits.length > 0 && <SectionHeader title="Past audits" />}
          </Stack>
        }
        renderItem={({item: audit, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === audits.length - 1}>
            <PastAuditRow audit={audit} />
          </GroupedRow>
        )}
        ListFooterComponent={
          <HistoryFooter subject="audits" status={historyStatus} onLoadMore={loadMore} />
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
});
