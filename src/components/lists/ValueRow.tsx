import type {ReactElement} from 'react';
import type {ForegroundColor} from '../../theme';
import {Row} from '../layout/Stack';
import {Text} from '../Text';

interface ValueRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
  color?: ForegroundColor;
}

/** A label with a figure at the right, as in a list of totals. */
export function ValueRow({label, value, isStrong, color}: ValueRowProps): ReactElement {
  return (
    <Row accessible>
      <Text
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={color ?? (isStrong ? 'text' : 'muted')}
        fill>
        {label}
      </Text>
      <Text variant={isStrong ? 'subheading' : 'body'} color={color}>
        {value}
      </Text>
    </Row>
  );
}
