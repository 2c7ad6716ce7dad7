import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COMPACT_MAX_FONT_SCALE, createStyles, spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Text} from '../Text';

const LEADING_BUTTONS = {
  menu: {icon: 'menu', label: 'Open menu'},
  back: {icon: 'arrow-left', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

export type HeaderLeading = keyof typeof LEADING_BUTTONS | 'none';

interface HeaderProps {
  title: string;
  leading: HeaderLeading;
  onLeadingPress: () => void;
  actions?: ReactNode;
}

/** The element at the right of every header. The app provides the sync badge. */
export const HeaderStatusContext = createContext<ReactNode>(null);

export function Header({title, leading, onLeadingPress, actions}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const status = useContext(HeaderStatusContext);
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={[styles.bar, leading === 'none' && styles.barWithoutLeading]}>
        {leading !== 'none' && (
          <IconButton {...LEADING_BUTTONS[leading]} variant="onSolid" onPress={onLeadingPress} />
        )}
        <Text
          role="heading"
          variant="button"
          color="onSolid"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          fill
          style={styles.title}>
          {title}
        </Text>
        {actions}
        {status}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {backgroundColor: colors.header},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  barWithoutLeading: {paddingLeft: spacing.lg},
  title: {letterSpacing: 1.4, textTransform: 'uppercase'},
}));
