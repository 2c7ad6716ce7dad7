import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, radius, spacing} from '../../theme';
import {Divider} from '../layout/Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card, drawn on its own so that a virtualised list can recycle it. */
export function GroupedRow({isFirst, isLast, children}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

/** A card of a few rows with dividers between them. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
