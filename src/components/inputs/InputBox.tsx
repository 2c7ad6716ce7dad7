import {useLayoutEffect, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStyles, radius, spacing, typography, useTheme} from '../../theme';

export interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  background?: 'background' | 'surface';
  ref?: Ref<TextInput>;
}

/** The bordered input that TextField and SearchField share. */
export function InputBox({
  leading,
  trailing,
  hasError,
  background = 'background',
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Inside a Sheet, `value` arrives one commit after the keystroke. Rendering the typed text for
  // that commit stops TextInput from restoring the previous value and moving the caret.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return (
    <View
      style={[
        styles.box,
        {backgroundColor: colors[background]},
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        value={typedText ?? value}
        onChangeText={text => {
          setTypedText(text);
          onChangeText?.(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.editable === false && styles.readOnly,
          style,
        ]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: {borderColor: colors.link},
  invalid: {borderColor: tones.danger.text},
  leading: {marginLeft: 14, marginRight: -spacing.xs},
  trailing: {minWidth: 44, alignItems: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 68, maxHeight: 160, textAlignVertical: 'top'},
  readOnly: {color: colors.textMuted},
}));
