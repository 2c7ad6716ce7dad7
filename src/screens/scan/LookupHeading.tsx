import type {ReactElement, ReactNode} from 'react';
import {IconButton, Row, Stack, Text, useAnnouncement} from '../../components';

interface LookupHeadingProps {
  leading: ReactNode;
  title: string;
  detail: string;
  tag?: ReactNode;
  onClose: () => void;
}

export function LookupHeading({
  leading,
  title,
  detail,
  tag,
  onClose,
}: LookupHeadingProps): ReactElement {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Row gap="md">
      {leading}
      <Stack gap="xxs" fill>
        <Text role="heading" variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {detail}
        </Text>
        {tag && <Row>{tag}</Row>}
      </Stack>
      <IconButton icon="close" label="Clear result" onPress={onClose} />
    </Row>
  );
}
