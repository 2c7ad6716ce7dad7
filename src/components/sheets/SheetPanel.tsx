import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radius, spacing} from '../../theme';
import {useBackHandler} from '../layout/useBackHandler';
import {SheetHandle, SheetHandleContext} from './SheetHandle';

const SLIDE_ANIMATION = {duration: 240};

export interface SheetContent {
  title: string;
  isFullHeight: boolean;
  body: ReactNode;
  onClose: () => void;
}

interface SheetPanelProps {
  id: string;
  content: SheetContent;
  isOpen: boolean;
  isTop: boolean;
  onRemove: (id: string) => void;
}

export function SheetPanel({id, content, isOpen, isTop, onRemove}: SheetPanelProps): ReactElement {
  const {title, isFullHeight, body, onClose} = content;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const [handleHeight, setHandleHeight] = useState(0);
  const maxHeight = containerHeight - insets.top - spacing.lg - handleHeight;

  useBackHandler(isTop, onClose);

  // The owner's `isOpen` decides: a sheet that was dragged shut returns if the owner keeps it open.
  useEffect(() => {
    if (isOpen && !isExpanded) {
      sheetRef.current?.expand();
    } else if (!isOpen && isExpanded) {
      sheetRef.current?.forceClose();
    } else if (!isOpen) {
      onRemove(id);
    }
  }, [id, isOpen, isExpanded, onRemove]);

  const handleSheetClosed = () => {
    setIsExpanded(false);
    if (isOpen) {
      onClose();
    }
  };

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}>
        <View
          onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
          style={styles.container}>
          <SheetHandleContext value={{title, onClose, onHeightChange: setHandleHeight}}>
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={SLIDE_ANIMATION}
              enablePanDownToClose
              enableOverDrag={false}
              overDragResistanceFactor={0}
              enableContentPanningGesture={false}
              handleComponent={SheetHandle}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              onChange={index => index >= 0 && setIsExpanded(true)}
              onClose={handleSheetClosed}>
              <BottomSheetView>
                <View
                  style={[
                    {maxHeight, paddingBottom: insets.bottom},
                    isFullHeight && {height: maxHeight},
                  ]}>
                  {body}
                </View>
              </BottomSheetView>
            </BottomSheet>
          </SheetHandleContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

function Backdrop({style, ...backdropProps}: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyles(({colors}) => ({
  container: {flex: 1},
  // Intercepts the second tap of a double tap, which would press the control under the sheet.
  closing: {pointerEvents: 'box-only'},
  backdrop: {backgroundColor: colors.backdrop},
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));
