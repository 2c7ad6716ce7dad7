import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {spacing, type ForegroundColor} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../Icon';
import {Row, Stack} from '../layout/Stack';
import {useTextScale} from '../layout/useTextScale';
import {Text} from '../Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content at the right, inside the row's touch target. */
  trailing?: ReactNode;
  /** A control at the right, outside the row's touch target. */
  control?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron,
  isDisabled,
  onPress,
  testID,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const {hasLargeText, scaleLineCount} = useTextScale();
  const details = (
    <>
      <Stack gap="xxs" fill={!hasLargeText} style={hasLargeText && styles.wideLabels}>
        <Text
          variant="bodyStrong"
          color={isDisabled ? 'muted' : titleColor}
          numberOfLines={scaleLineCount(2)}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Stack>
      {trailing}
    </>
  );
  const content = (
    <>
      {leading}
      {hasLargeText ? (
        <Row justify="flex-end" fill wrap>
          {details}
        </Row>
      ) : (
        details
      )}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <Row testID={testID}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  // Trailing content that needs more than the remaining width wraps under the labels.
  wideLabels: {flexGrow: 1, flexShrink: 1, flexBasis: 190},
});
