import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {GroupedRow, IconTile, List, ListRow, RowGroup} from '../../../components';
import {selectCountedProductIds} from '../../../features/audits/auditSelectors';
import {useAppSelector} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {CountRow} from './CountRow';

interface CountListProps {
  auditId: string;
  requestedIds: string[];
  onEdit: (productId: string) => void;
}

export function CountList({auditId, requestedIds, onEdit}: CountListProps): ReactElement {
  const refresh = useRefresh();
  const countedIds = useAppSelector(state => selectCountedProductIds(state, auditId), shallowEqual);
  const productIds = [...new Set([...requestedIds, ...countedIds])];

  return (
    <List
      data={productIds}
      keyExtractor={productId => productId}
      onRefresh={refresh}
      renderItem={({item: productId, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === productIds.length - 1}>
          <CountRow auditId={auditId} productId={productId} onEdit={onEdit} />
        </GroupedRow>
      )}
      ListEmptyComponent={
        <RowGroup>
          <ListRow
            title="Nothing counted yet"
            subtitle="Scan what's on the shelf, or find a product and type its count. Leave packed parcels out."
            leading={<IconTile icon="clipboard-list-outline" />}
          />
        </RowGroup>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({list: {paddingTop: 0}});
