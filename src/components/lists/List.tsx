import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useContext, type ReactElement, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {ScrollEndPaddingContext} from '../layout/ScrollEndPaddingContext';
import {useRefreshControl} from '../layout/useRefreshControl';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Pull to refresh. The indicator spins until a returned promise settles. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList anchors the first visible row by default, which hides rows that arrive above it.
const NO_SCROLL_ANCHORING = {disabled: true};

/** A virtualised list with the screen's padding, for a Screen with `layout="fixed"`. */
export function List<Item>({
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactElement {
  const paddingBottom = useContext(ScrollEndPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg},
  separator: {height: spacing.md},
});
