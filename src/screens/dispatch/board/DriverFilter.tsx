import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../../components';
import {selectActiveDrivers} from '../../../features/dispatch/dispatchSelectors';
import {useAppSelector} from '../../../store';
import {spacing} from '../../../theme';

interface DriverFilterProps {
  value: string | null;
  onChange: (driverId: string | null) => void;
}

export function DriverFilter({value, onChange}: DriverFilterProps): ReactElement | null {
  const drivers = useAppSelector(selectActiveDrivers);
  if (drivers.length < 2 && value === null) {
    return null;
  }
  const options = [
    {value: null, label: 'All drivers'},
    ...drivers.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <View style={styles.filter}>
      <ChipRow label="Driver" options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({filter: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg}});
