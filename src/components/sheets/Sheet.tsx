import {NavigationContext, NavigationRouteContext, useIsFocused} from '@react-navigation/native';
import {FormikContext} from 'formik';
import {useContext, useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Stack} from '../layout/Stack';
import {SheetPortal} from './SheetHost';
import {SheetScrollView} from './SheetScrollView';

export interface SheetControlProps {
  isOpen: boolean;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  /** `scroll` fits, pads and scrolls the children. `fixed` is full height and unpadded, for a List. */
  layout?: 'scroll' | 'fixed';
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet. Its children are mounted while it is open and its screen is focused. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return props.isOpen && isFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  layout = 'scroll',
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  // The body renders in SheetHost, outside the screen, so the screen's contexts are forwarded.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useContext(FormikContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  const body = (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <FormikContext value={form}>
          {layout === 'scroll' ? (
            <SheetScrollView>{children}</SheetScrollView>
          ) : (
            <Stack gap="none" fill>
              {children}
            </Stack>
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </FormikContext>
      </NavigationRouteContext>
    </NavigationContext>
  );
  return <SheetPortal content={{title, isFullHeight: layout === 'fixed', body, onClose}} />;
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
