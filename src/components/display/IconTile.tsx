import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from '../Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const {tones} = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius, backgroundColor: tones[tone].tint},
      ]}>
      <Icon name={icon} size={Math.round(size * (isRound ? 0.48 : 0.56))} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
