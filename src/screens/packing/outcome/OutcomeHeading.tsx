import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {IconTile, Stack, Text, useIsCompactWidth, type IconName} from '../../../components';
import {spacing, type Tone} from '../../../theme';

interface OutcomeHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function OutcomeHeading({icon, tone, title, message}: OutcomeHeadingProps): ReactElement {
  const isCompact = useIsCompactWidth();
  return (
    <Stack gap="sm" align="center" justify="center" style={styles.heading}>
      <Animated.View entering={ZoomIn.duration(260)}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 96} isRound />
      </Animated.View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
