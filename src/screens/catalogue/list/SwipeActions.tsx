import {useRecyclingState} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon, Row, Text, Touchable, type MenuItem} from '../../../components';
import {createStyles, radius, spacing} from '../../../theme';

interface SwipeActionsProps {
  /** The row closes when the list recycles it for another item. */
  itemId: string;
  items: MenuItem[];
  /** A tap on a revealed row closes it, so the row should disable its own press meanwhile. */
  children: (isRevealed: boolean) => ReactElement;
}

/** Shortcuts behind a list row. The row must offer them without a gesture too. */
export function SwipeActions({itemId, items, children}: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  if (items.length === 0) {
    return children(false);
  }

  const renderActions = () => (
    <Row
      aria-hidden={!isRevealed}
      align="stretch"
      style={[styles.actions, !isRevealed && styles.hidden]}>
      {items.map(({label, icon, onPress}) => (
        <Touchable
          key={label}
          disabled={!isRevealed}
          style={styles.action}
          onPress={() => {
            swipeableRef.current?.close();
            onPress();
          }}>
          <Icon name={icon} color="primary" />
          <Text variant="smallStrong" color="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}>
      {children(isRevealed)}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({tones}) => ({
  actions: {paddingLeft: spacing.sm},
  hidden: {opacity: 0},
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: tones.primary.tint,
  },
}));
