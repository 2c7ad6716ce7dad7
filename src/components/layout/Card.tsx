import type {ReactElement, ReactNode} from 'react';
import {View, type AccessibilityProps, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, radius, spacing, type Spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  gap?: Spacing;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  gap = 'md',
  isSelected,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, {gap: spacing[gap]}, isSelected && styles.selected, style];
  if (onPress) {
    return (
      <Touchable {...viewProps} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />
    );
  }
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createStyles(({colors}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the added border width, so the content does not move.
  selected: {padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.link},
}));
