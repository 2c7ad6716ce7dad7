import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Stack, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatLongDay} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectBusiness} from '../../../sync';
import {spacing} from '../../../theme';

export function HomeHeading(): ReactElement {
  const business = useAppSelector(selectBusiness);
  const {today} = useFormatter();
  return (
    <Stack gap="none" style={styles.heading}>
      <Text variant="caption" color="muted">
        {formatLongDay(today)}
      </Text>
      <Text variant="title" numberOfLines={2}>
        {business?.name}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({heading: {paddingHorizontal: spacing.xs}});
