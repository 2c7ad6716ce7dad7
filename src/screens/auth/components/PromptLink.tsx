import type {ReactElement} from 'react';
import {Button, Row, Text, type Action} from '../../../components';

/** A centred question followed by a link, such as "New here? Create an account". */
export function PromptLink({prompt, ...action}: Action & {prompt: string}): ReactElement {
  return (
    <Row gap="none" justify="center" wrap>
      <Text color="muted">{prompt}</Text>
      <Button {...action} variant="link" size="small" />
    </Row>
  );
}
