import {createContext, useContext, type ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius, spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Stack';
import {Text} from '../Text';

interface SheetHandleOptions {
  title: string;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** BottomSheet takes the handle as a component type, so its options arrive through context. */
export const SheetHandleContext = createContext<SheetHandleOptions | null>(null);

/** The draggable top of a sheet. */
export function SheetHandle(): ReactElement | null {
  const styles = useStyles();
  const options = useContext(SheetHandleContext);
  if (!options) {
    return null;
  }
  return (
    <View
      onLayout={event => options.onHeightChange(event.nativeEvent.layout.height)}
      style={styles.handle}>
      <View style={styles.indicator} />
      <Row style={styles.titleRow}>
        <Text role="heading" variant="heading" numberOfLines={2} fill>
          {options.title}
        </Text>
        <IconButton icon="close" label="Close" onPress={options.onClose} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({tones}) => ({
  handle: {padding: spacing.sm, gap: spacing.xs},
  indicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  titleRow: {paddingLeft: spacing.sm},
}));
