import type {ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radius, useTheme} from '../../theme';
import {Text} from '../Text';
import {getInitials, getNameTone} from './initials';

interface ProductTileProps {
  name: string;
  /** Covers the initials once it has loaded, so they remain when it cannot load. */
  photo?: ImageSourcePropType | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProductTile({name, photo, size = 40, style}: ProductTileProps): ReactElement {
  const {tones} = useTheme();
  const tone = getNameTone(name);
  const fontSize = Math.round(size * 0.36);
  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, backgroundColor: tones[tone].tint}, style]}>
      <Text
        variant="bodyStrong"
        color={tone}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.3}}>
        {getInitials(name)}
      </Text>
      {photo ? <Image source={photo} resizeMode="cover" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
  },
});
