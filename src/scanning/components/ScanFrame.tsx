import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {radius} from '../../theme';
import type {ScanResult} from '../scan';
import {VIEWFINDER_COLORS} from './viewfinderColors';

const FADE_IN = {duration: 80};
const FADE_OUT = {duration: 300};
const FLASH_DURATION_MS = 600;

/** An aiming guide that flashes the colour of each result. The camera reads the whole image. */
export function ScanFrame({result}: {result: ScanResult | null}): ReactElement {
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({opacity: flashOpacity.get()}));

  useEffect(() => {
    if (result) {
      flashOpacity.set(
        withSequence(withTiming(1, FADE_IN), withDelay(FLASH_DURATION_MS, withTiming(0, FADE_OUT))),
      );
    }
  }, [flashOpacity, result]);

  return (
    <View style={styles.frame}>
      <View style={styles.outline} />
      {result && <Animated.View style={[styles.outline, styles[result.status], flashStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: 240, height: '58%', maxHeight: 150, pointerEvents: 'none'},
  outline: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: VIEWFINDER_COLORS.frame,
  },
  success: {
    borderColor: VIEWFINDER_COLORS.success,
    boxShadow: `0 0 20px ${VIEWFINDER_COLORS.success}`,
  },
  error: {borderColor: VIEWFINDER_COLORS.error, boxShadow: `0 0 20px ${VIEWFINDER_COLORS.error}`},
});
