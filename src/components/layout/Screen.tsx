import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {DrawerActions, useIsFocused, useNavigation} from '@react-navigation/native';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing, useTheme} from '../../theme';
import {FLOATING_BUTTON_CLEARANCE} from '../buttons/FloatingButton';
import {Header, type HeaderLeading} from './Header';
import {KeyboardClearanceContext} from './KeyboardClearanceContext';
import {ScrollEndPaddingContext} from './ScrollEndPaddingContext';
import {useRefreshControl} from './useRefreshControl';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** Defaults to `menu` in a tab and to `back` elsewhere. */
  leading?: HeaderLeading;
  onLeadingPress?: () => void;
  headerActions?: ReactNode;
  /** `scroll` pads, spaces and scrolls the children. `fixed` is unpadded, for a List or a camera. */
  layout?: 'scroll' | 'fixed';
  /** Pull to refresh, for the `scroll` layout. */
  onRefresh?: () => unknown;
  /** The content of the bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  leading,
  onLeadingPress,
  headerActions,
  layout = 'scroll',
  onRefresh,
  footer,
  floatingButton,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {scheme} = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const hasHeader = title !== undefined;
  const headerLeading = leading ?? (isInTab ? 'menu' : 'back');
  const bottomInset = isInTab ? 0 : insets.bottom;
  const endPadding =
    (floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg) + (footer ? 0 : bottomInset);
  const footerOverlap = footer ? Math.max(footerHeight - bottomInset, 0) : 0;
  const keyboardClearance = footerOverlap + spacing.xxl;

  const handleLeadingPress = () =>
    headerLeading === 'menu'
      ? navigation.dispatch(DrawerActions.openDrawer())
      : navigation.goBack();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={layout === 'fixed'}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, !hasHeader && {paddingTop: insets.top}]}>
      {isFocused && (
        <StatusBar barStyle={hasHeader || scheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      {hasHeader && (
        <Header
          title={title}
          leading={headerLeading}
          onLeadingPress={onLeadingPress ?? handleLeadingPress}
          actions={headerActions}
        />
      )}
      <View style={[styles.body, {marginLeft: insets.left, marginRight: insets.right}]}>
        {layout === 'scroll' ? (
          <KeyboardAwareScrollView
            bottomOffset={keyboardClearance}
            extraKeyboardSpace={footerOverlap}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, {paddingBottom: endPadding}]}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <ScrollEndPaddingContext value={endPadding}>
            <KeyboardClearanceContext value={keyboardClearance}>
              {children}
            </KeyboardClearanceContext>
          </ScrollEndPaddingContext>
        )}
        {floatingButton && (
          <View style={[styles.floating, {bottom: spacing.lg + (footer ? 0 : bottomInset)}]}>
            {floatingButton}
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView enabled={layout === 'scroll'} offset={{opened: bottomInset}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  floating: {position: 'absolute', right: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
