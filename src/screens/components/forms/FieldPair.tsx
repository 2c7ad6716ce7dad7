import type {ReactElement} from 'react';
import {Row, Stack, useIsCompactWidth} from '../../../components';

/** Lays out two fields side by side, or stacked at compact width. */
export function FieldPair({children}: {children: [ReactElement, ReactElement]}): ReactElement {
  const isCompact = useIsCompactWidth();
  const Container = isCompact ? Stack : Row;
  const [firstField, secondField] = children;
  return (
    <Container gap="md">
      <Stack fill={!isCompact}>{firstField}</Stack>
      <Stack fill={!isCompact}>{secondField}</Stack>
    </Container>
  );
}
