import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row, Stack, Text} from '../../../components';
import {createStyles, radius} from '../../../theme';

const STEPS = ['File', 'Columns', 'Preview'] as const;

export function StepIndicator({step}: {step: (typeof STEPS)[number]}): ReactElement {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Row accessible role="group" aria-label={`Step ${stepIndex + 1} of ${STEPS.length}: ${step}`}>
      {STEPS.map((label, index) => (
        <Stack key={label} gap="xs" fill>
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant="smallStrong"
            color={index === stepIndex ? 'link' : 'muted'}
            numberOfLines={1}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  bar: {height: 4, borderRadius: radius.pill, backgroundColor: tones.neutral.tint},
  reachedBar: {backgroundColor: colors.link},
}));
