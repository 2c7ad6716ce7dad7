import type {ReactElement} from 'react';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {Icon} from '../../../components';
import {createStyles, radius} from '../../../theme';

/** Solid, so that it cannot be mistaken for a product's tinted tile. */
export function PackedTile(): ReactElement {
  return (
    <Animated.View entering={ZoomIn.duration(180)} style={useStyles().tile}>
      <Icon name="check-bold" color="onSolid" />
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.successSolid,
  },
}));
