import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GroupedRow, IconTile, List, ListRow, RowGroup, SectionHeader} from '../../../components';
import {countUnits} from '../../../features/orders/unitCount';
import {formatCount, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {spacing} from '../../../theme';
import {ReceivedLineRow} from './ReceivedLineRow';

interface ReceivedListProps {
  onEdit: (productId: string) => void;
  onClear: () => void;
}

export function ReceivedList({onEdit, onClear}: ReceivedListProps): ReactElement {
  const lines = useAppSelector(state => state.stockReceipt.lines);
  const unitCount = countUnits(lines);
  const header =
    lines.length > 0 ? (
      <SectionHeader
        title={joinDetails(formatCount(lines.length, 'product'), formatCount(unitCount, 'item'))}
        action={{label: 'Clear', onPress: onClear}}
      />
    ) : (
      <SectionHeader title="This delivery" />
    );

  return (
    <List
      data={lines}
      keyExtractor={line => line.productId}
      renderItem={({item, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === lines.length - 1}>
          <ReceivedLineRow {...item} onEdit={onEdit} />
        </GroupedRow>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <RowGroup>
          <ListRow
            title="Scan what arrived"
            subtitle="Scan one of each and type the quantity, or scan them all. Stock changes when you finish."
            leading={<IconTile icon="dolly" />}
          />
        </RowGroup>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm},
  header: {paddingBottom: spacing.md},
});
