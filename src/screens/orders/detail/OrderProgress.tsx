import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {Row} from '../../../components';
import type {Order, OrderStatus} from '../../../domain';
import {getOrderProgress} from '../../../features/orders/orderProgress';
import {radius, useTheme} from '../../../theme';

const COLOR_TRANSITION = {transitionProperty: 'backgroundColor', transitionDuration: 320} as const;

/** One segment for each step of the order's flow. The status tag carries the meaning. */
export function OrderProgress({order}: {order: Order}): ReactElement {
  const {colors, tones} = useTheme();
  const {reachedCount, stepCount} = getOrderProgress(order);
  const outcomeColors: Partial<Record<OrderStatus, string>> = {
    delivered: colors.progress,
    failed: tones.danger.text,
  };
  const reachedColor = outcomeColors[order.status] ?? colors.link;
  return (
    <Row aria-hidden gap="xs">
      {Array.from({length: stepCount}, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.segment,
            COLOR_TRANSITION,
            {backgroundColor: index < reachedCount ? reachedColor : tones.neutral.tint},
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({segment: {flex: 1, height: 6, borderRadius: radius.pill}});
