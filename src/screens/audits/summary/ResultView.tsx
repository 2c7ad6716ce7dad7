import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {Button, ErrorState, Screen, SkeletonList} from '../../../components';
import type {Audit} from '../../../domain';
import {groupCounts, isRecounted} from '../../../features/audits/auditGroups';
import {formatCount} from '../../../formatting';
import {getErrorText} from '../../../services/errorText';
import {useGetAuditQuery} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectAuditById, selectProductTable} from '../../../sync';
import {useStartAudit} from '../useStartAudit';
import {ResultNotices} from './ResultNotices';
import {listCountFilters} from './summaryFilters';
import {SummaryTable} from './SummaryTable';

/** Shows a closed audit, from the server when it is older than the cache. */
export function ResultView({auditId}: {auditId: string}): ReactElement {
  const cachedAudit = useAppSelector(state => selectAuditById(state, auditId));
  const query = useGetAuditQuery(cachedAudit ? skipToken : {id: auditId});
  const audit = cachedAudit ?? query.currentData?.audit;
  if (audit) {
    return <AuditResult audit={audit} />;
  }
  return (
    <Screen title="Stock audit">
      {query.isError && !query.isFetching ? (
        <ErrorState
          title="This audit didn't load"
          message={getErrorText(query.error)}
          onRetry={query.refetch}
        />
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </Screen>
  );
}

function AuditResult({audit}: {audit: Audit}): ReactElement {
  const navigation = useNavigation();
  const startAudit = useStartAudit();
  const products = useAppSelector(selectProductTable);
  const recountIds = groupCounts(audit.counts)
    .skipped.filter(count => !isRecounted(count, products.get(count.product_id)))
    .map(count => count.product_id);

  return (
    <Screen
      title="Stock audit"
      layout="fixed"
      footer={
        recountIds.length > 0 ? (
          <Button
            label={`Recount ${formatCount(recountIds.length, 'product')}`}
            icon="barcode-scan"
            onPress={() => startAudit(recountIds)}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }>
      <SummaryTable
        counts={audit.counts}
        filters={listCountFilters(audit.counts)}
        notice={<ResultNotices audit={audit} recountCount={recountIds.length} />}
        footnote="Expected is what should have been on the shelf when each product was first counted."
      />
    </Screen>
  );
}
