import type {ReactElement} from 'react';
import {Image, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, Stack, Text} from '../../components';
import {useAppSelector} from '../../store';
import {selectIsOnline} from '../../sync';
import {createStyles, radius} from '../../theme';
import type {PhotoSize} from './photoCache';
import {usePhoto} from './usePhoto';

interface PhotoProps {
  /** A record's `photo_url`. */
  url: string;
  /** The accessible name. */
  label: string;
  /** A thumbnail fills the frame. The full size fits inside it and explains a failure. */
  size?: PhotoSize;
  /** Sets the size of the frame. */
  style: StyleProp<ViewStyle>;
}

export function Photo({url, label, size = 'thumbnail', style}: PhotoProps): ReactElement {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const isFullSize = size === 'full';
  const thumbnail = usePhoto(url, 'thumbnail');
  const uri = usePhoto(isFullSize ? url : null, 'full').uri ?? thumbnail.uri;

  return (
    <Stack gap="sm" align="center" justify="center" style={[styles.frame, style]}>
      {uri ? (
        <Image
          alt={label}
          aria-label={label}
          source={{uri}}
          resizeMode={isFullSize ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={thumbnail.hasFailed ? 'image-off-outline' : 'image-outline'} color="muted" />
      )}
      {!uri && isFullSize && thumbnail.hasFailed && (
        <Text variant="caption" color="muted" align="center">
          {isOnline
            ? "This photo hasn't arrived yet"
            : "This photo will load when you're back online"}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.surfaceRaised},
}));
