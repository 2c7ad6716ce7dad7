import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, TextInput, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {createStyles, spacing} from '../../theme';

/** The space under a focused field that shows its hint or error. */
const FIELD_CLEARANCE = spacing.xxl;

/**
 * The keyboard shortens a tall sheet, and iOS then leaves the focused field out of view.
 * KeyboardAwareScrollView cannot correct that, because it assumes a view that does not move.
 */
export function SheetScrollView({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const revealFocusedField = (viewportHeight: number) => {
    if (!KeyboardController.isVisible() || !contentRef.current) {
      return;
    }
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + FIELD_CLEARANCE - viewportHeight;
      scrollRef.current?.scrollTo({y: Math.max(offset, 0), animated: false});
    });
  };

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.viewport, contentHeight > visibleHeight && styles.overflowingViewport]}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onLayout={({nativeEvent: {layout}}) => {
        setVisibleHeight(layout.height);
        revealFocusedField(layout.height);
      }}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  viewport: {borderBottomWidth: 1, borderBottomColor: 'transparent'},
  overflowingViewport: {borderBottomColor: colors.border},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
}));
