import {useState, type ReactElement} from 'react';
import {TextInput, useWindowDimensions, View} from 'react-native';
import {COMPACT_MAX_FONT_SCALE, createStyles, MIN_TOUCH_SIZE, radius} from '../../theme';
import {IconButton} from '../buttons/IconButton';

const DIGIT_WIDTH = 12;

interface StepperProps {
  /** What is counted, such as "Quantity of Oat biscuits". It names the field and both buttons. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Turns the minus button into a remove button at `min`. */
  remove?: {label: string; onPress: () => void};
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 9999,
  remove,
}: StepperProps): ReactElement {
  const styles = useStyles();
  // Text that is not yet a number in range, such as an emptied field. Blur restores `value`.
  const [partialText, setPartialText] = useState<string | null>(null);
  const text = partialText ?? String(value);
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);

  const changeValue = (nextValue: number) => {
    setPartialText(null);
    onChange(Math.min(nextValue, max));
  };

  const handleChangeText = (typedText: string) => {
    if (/^-?\d+$/.test(typedText) && Number(typedText) >= min) {
      changeValue(Number(typedText));
    } else if (/^-?\d*$/.test(typedText)) {
      setPartialText(typedText);
    }
  };

  return (
    <View style={styles.stepper}>
      {remove && value <= min ? (
        <IconButton icon="trash-can-outline" {...remove} />
      ) : (
        <IconButton
          icon="minus"
          color="text"
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
      )}
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setPartialText(null)}
        keyboardType={min < 0 ? 'numbers-and-punctuation' : 'number-pad'}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.input, {width: Math.max(text.length, 3) * DIGIT_WIDTH * fontScale}]}
      />
      <IconButton
        icon="plus"
        color="text"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.text,
  },
}));
