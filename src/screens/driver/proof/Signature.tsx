import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SIGNATURE_SIZE} from '../../../features/delivery/signaturePath';
import {useTheme} from '../../../theme';

const VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;

/** Fills its parent and takes no touches, so that a pad's touch coordinates are the pad's own. */
export function Signature({path}: {path: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Signature"
      style={[StyleSheet.absoluteFill, styles.drawing]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({drawing: {pointerEvents: 'none'}});
