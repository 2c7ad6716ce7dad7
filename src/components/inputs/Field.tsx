import type {ReactElement, ReactNode} from 'react';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {Icon} from '../Icon';
import {Row, Stack} from '../layout/Stack';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text role="alert" variant="caption" color="danger" fill>
        {message}
      </Text>
    </Row>
  );
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
