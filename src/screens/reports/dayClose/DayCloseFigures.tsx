import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconTile, ListRow, RowGroup, SectionHeader, Stack, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import type {DayClose} from '../../../services/generatedApi';
import {spacing} from '../../../theme';
import {AmountRow} from './AmountRow';
import {listDayCloseSections, listTotalRows, type DayCloseRow} from './dayCloseSections';

export function DayCloseFigures({dayClose}: {dayClose: DayClose}): ReactElement {
  const {formatMoney} = useFormatter();
  const renderRow = (row: DayCloseRow, index: number) => (
    <AmountRow key={index} row={row} period={dayClose.period} />
  );

  return (
    <>
      <RowGroup>
        <Stack accessible gap="xs" style={styles.total}>
          <Text variant="overline" color="muted">
            Net takings
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(dayClose.takings.net_cents)}
          </Text>
        </Stack>
        {listTotalRows(dayClose).map(renderRow)}
      </RowGroup>
      {listDayCloseSections(dayClose, formatMoney).map(({title, rows, emptyText}) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {rows.map(renderRow)}
            {rows.length === 0 && emptyText !== undefined && (
              <ListRow title={emptyText} leading={<IconTile icon="check" tone="success" />} />
            )}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({total: {paddingVertical: spacing.lg}});
