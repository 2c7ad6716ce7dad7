import type {ReactElement} from 'react';
import {Button, IconTile, Row, Stack, Text, useIsCompactWidth} from '../../components';
import type {CameraNotice} from '../cameraNotice';

export function CompactCameraNotice({title, message, action}: CameraNotice): ReactElement {
  const isCompact = useIsCompactWidth();
  return (
    <Stack gap="xs">
      <Row>
        {!isCompact && <IconTile icon="camera-off-outline" size={36} />}
        <Text role="heading" variant="bodyStrong" fill>
          {title}
        </Text>
        {action && <Button {...action} variant="secondary" size="small" />}
      </Row>
      <Text variant="caption" color="muted">
        {message}
      </Text>
    </Stack>
  );
}
