import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack, Text} from '../../components';
import type {ForegroundColor, TextVariant} from '../../theme';

export interface Figure {
  label: string;
  value: string;
  color?: ForegroundColor;
}

interface FigureRowProps {
  figures: Figure[];
  variant: TextVariant;
}

/** Labelled values side by side. They wrap when a value is long or the text is large. */
export function FigureRow({figures, variant}: FigureRowProps): ReactElement {
  return (
    <Row wrap align="flex-start">
      {figures.map(({label, value, color}) => (
        <Stack key={label} accessible gap="none" align="center" style={styles.figure}>
          <Text variant={variant} color={color} numberOfLines={1}>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1, minWidth: '20%', maxWidth: '100%'}});
