import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {selectNextOrderToPack} from '../../../features/packing/packingSelectors';
import {useAppSelector} from '../../../store';
import {useStartPacking} from '../useStartPacking';

export function NextOrderButton(): ReactElement {
  const navigation = useNavigation();
  const startPacking = useStartPacking();
  const order = useAppSelector(selectNextOrderToPack);
  return order ? (
    <Button label="Pack next order" icon="barcode-scan" onPress={() => startPacking(order)} />
  ) : (
    <Button label="Done" onPress={() => navigation.goBack()} />
  );
}
