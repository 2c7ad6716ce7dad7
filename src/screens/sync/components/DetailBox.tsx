import {useState, type ReactElement} from 'react';

import {Button, Stack, Text} from '../../../components';
import {formatNumber} from '../../../formatting';
import {createStyles, radius, spacing} from '../../../theme';

const INITIAL_ITEM_COUNT = 4;
const PAGE_SIZE = 50;

interface DetailBoxProps<Item> {
  title?: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Shows the first few items, since an order can have 1,000 lines. Renders nothing for none. */
export function DetailBox<Item>({
  title,
  items,
  renderItem,
}: DetailBoxProps<Item>): ReactElement | null {
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - shownCount, PAGE_SIZE);
  if (items.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs" align="flex-start" style={styles.box}>
      {title !== undefined && (
        <Text variant="caption" color="muted">
          {title}
        </Text>
      )}
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          label={`Show ${formatNumber(nextCount)} more`}
          variant="link"
          size="small"
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.surfaceRaised},
}));
