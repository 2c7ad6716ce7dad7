import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Field, Row, Text} from '../../../components';
import {MAIL_CODE_LENGTH} from '../../../domain';
import {createStyles, radius} from '../../../theme';

interface CodeFieldProps {
  label?: string;
  autoFocus?: boolean;
  /** Called when the last digit is typed or pasted. */
  onComplete?: () => unknown;
}

/** Draws the form's `code` as one box for each digit, under a single input that accepts a paste. */
export function CodeField({label = 'Code', autoFocus, onComplete}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [{value}, {touched, error}, {setValue, setTouched}] = useField<string>('code');
  const [isFocused, setIsFocused] = useState(false);
  const visibleError = touched ? error : undefined;
  const activeIndex = isFocused ? Math.min(value.length, MAIL_CODE_LENGTH - 1) : -1;

  const changeCode = async (text: string) => {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a complete code starts a new one.
    const isRestarted = value.length === MAIL_CODE_LENGTH && digits.length > MAIL_CODE_LENGTH;
    const code = (isRestarted ? digits.replace(value, '') : digits).slice(0, MAIL_CODE_LENGTH);
    await Promise.all([setTouched(false, false), setValue(code)]);
    if (code.length === MAIL_CODE_LENGTH && code !== value) {
      onComplete?.();
    }
  };

  return (
    <Field label={label} error={visibleError}>
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({length: MAIL_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                visibleError !== undefined && styles.invalid,
              ]}>
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          accessibilityHint={visibleError}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  active: {borderColor: colors.link},
  invalid: {borderColor: tones.danger.text},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
