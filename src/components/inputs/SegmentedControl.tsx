import type {ReactElement} from 'react';
import {View} from 'react-native';
import {COMPACT_MAX_FONT_SCALE, createStyles, radius, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Text} from '../Text';
import type {Option} from './option';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'neutral'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  track: {flexDirection: 'row', borderRadius: radius.control, backgroundColor: tones.neutral.tint},
  target: {flex: 1, minHeight: 46, padding: spacing.xs},
  segment: {flexGrow: 1, justifyContent: 'center', borderRadius: radius.control - spacing.xs},
  selected: {backgroundColor: colors.surface},
  label: {fontSize: 14},
}));
