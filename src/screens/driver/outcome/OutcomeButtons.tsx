import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row} from '../../../components';
import type {Order} from '../../../domain';
import type {OpenOutcomeSheet} from './useOutcomeSheet';

interface OutcomeButtonsProps {
  order: Order;
  size?: 'regular' | 'small';
  onOutcome: OpenOutcomeSheet;
}

export function OutcomeButtons({order, size, onOutcome}: OutcomeButtonsProps): ReactElement {
  return (
    <Row>
      <Button
        label="Failed"
        variant="danger"
        size={size}
        onPress={() => onOutcome(order, 'failed')}
        style={styles.failed}
      />
      <Button
        label="Delivered"
        icon="check-all"
        variant={size === 'small' ? 'secondary' : 'primary'}
        size={size}
        fill
        onPress={() => onOutcome(order, 'delivered')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({failed: {minWidth: '34%'}});
