import type {ReactElement, ReactNode} from 'react';
import {Row, Stack} from './Stack';
import {useTextScale} from './useTextScale';

interface TitleRowProps {
  title: ReactElement;
  children: ReactNode;
}

/** Shows `children` at the right of `title`, or below it at large text sizes. */
export function TitleRow({title, children}: TitleRowProps): ReactElement {
  const {hasLargeText} = useTextScale();
  return hasLargeText ? (
    <Stack gap="none">
      {title}
      <Row>{children}</Row>
    </Stack>
  ) : (
    <Row>
      <Stack fill>{title}</Stack>
      {children}
    </Row>
  );
}
