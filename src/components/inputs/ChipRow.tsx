import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Chip, ChipGroup} from './Chip';
import type {Option} from './option';

/** The width that stays visible before the selected chip when the row scrolls to it. */
const SCROLL_MARGIN = 140;

interface ChipRowProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
}

/** A single choice. It expects a parent with 16 points of side padding, and scrolls under it. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipRowProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[String(value)] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({x: Math.max(selectedOffset - SCROLL_MARGIN, 0)});
  }, [selectedOffset]);

  const chips = (
    <ChipGroup role="radiogroup" aria-label={label} style={!wrap && styles.singleLine}>
      {options.map(({value: optionValue, ...option}) => (
        <Chip
          key={String(optionValue)}
          {...option}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={({nativeEvent: {layout}}) =>
            setChipOffsets(offsets => ({...offsets, [String(optionValue)]: layout.x}))
          }
        />
      ))}
    </ChipGroup>
  );
  if (wrap) {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  singleLine: {flexWrap: 'nowrap'},
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});
