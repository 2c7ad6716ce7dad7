import type {ReactElement} from 'react';

import {Banner, Card, IconTile, Row, Stack, Text, type IconName} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatCount} from '../../../formatting';
import {getErrorText} from '../../../services/errorText';
import {useAppSelector} from '../../../store';
import {
  selectFailedCount,
  selectSyncStatus,
  selectWaitingCount,
  type SyncStatus,
} from '../../../sync';
import type {Tone} from '../../../theme';

interface StatusContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function getStatusContent(
  {connection, syncError}: SyncStatus,
  waitingCount: number,
  failedCount: number,
): StatusContent {
  if (connection === 'offline') {
    const message = 'Your work is saved on this phone and will be sent when you reconnect.';
    return {icon: 'cloud-off-outline', tone: 'neutral', title: "You're offline", message};
  }
  if (syncError && syncError.code !== 'storage_failed') {
    const message = 'Your work is saved on this phone, and Packrun keeps trying.';
    return {icon: 'cloud-alert-outline', tone: 'warning', title: getErrorText(syncError), message};
  }
  if (waitingCount > 0) {
    const title = `Sending ${formatCount(waitingCount, 'change')}`;
    return {
      icon: 'cloud-upload-outline',
      tone: 'primary',
      title,
      message: 'You can carry on working.',
    };
  }
  if (connection === 'connecting') {
    return {
      icon: 'cloud-sync-outline',
      tone: 'primary',
      title: 'Connecting',
      message: 'You can carry on working.',
    };
  }
  return failedCount > 0
    ? {
        icon: 'cloud-check-outline',
        tone: 'success',
        title: "You're online",
        message: 'Everything else has been sent.',
      }
    : {
        icon: 'cloud-check-outline',
        tone: 'success',
        title: "You're online",
        message: 'Your team sees your work as you do it.',
      };
}

export function StatusCard(): ReactElement {
  const {formatDateTime} = useFormatter();
  const status = useAppSelector(selectSyncStatus);
  const waitingCount = useAppSelector(selectWaitingCount);
  const failedCount = useAppSelector(selectFailedCount);
  const {icon, tone, title, message} = getStatusContent(status, waitingCount, failedCount);

  return (
    <Stack>
      <Card>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} size={48} />
          <Stack gap="xxs" fill>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="muted">
              {message}
            </Text>
            {status.lastSyncedAt ? (
              <Text variant="captionStrong" color="muted">
                Last synced {formatDateTime(status.lastSyncedAt)}
              </Text>
            ) : null}
          </Stack>
        </Row>
      </Card>
      {status.hasStorageFailure && (
        <Banner
          tone="danger"
          title="This phone can't save"
          message="Its storage may be full. Free up some space before you carry on. Work that was saved earlier is safe."
        />
      )}
      {status.unreadableChangeCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(status.unreadableChangeCount, 'saved change')} can't be read`}
          message="Nothing has been deleted. Install the latest version of Packrun to send this work."
        />
      )}
    </Stack>
  );
}
