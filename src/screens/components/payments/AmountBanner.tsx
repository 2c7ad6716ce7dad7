import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text, type IconName} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {radius, spacing, useTheme, type Tone} from '../../../theme';

interface AmountBannerProps {
  label: string;
  icon: IconName;
  tone: Tone;
  cents?: number;
}

export function AmountBanner({label, icon, tone, cents}: AmountBannerProps): ReactElement {
  const {tones} = useTheme();
  const {formatMoney} = useFormatter();
  return (
    <Row accessible style={[styles.row, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="bodyStrong" color={tone} fill>
        {label}
      </Text>
      {cents !== undefined && (
        <Text variant="subheading" color={tone}>
          {formatMoney(cents)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10, paddingHorizontal: spacing.md, borderRadius: radius.control},
});
