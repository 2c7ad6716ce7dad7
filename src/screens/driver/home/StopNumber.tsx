import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components';
import {COMPACT_MAX_FONT_SCALE, createStyles, radius} from '../../../theme';

export function StopNumber({value}: {value: number}): ReactElement {
  return (
    <View style={useStyles().circle}>
      <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({tones}) => ({
  circle: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.primary.tint,
  },
}));
