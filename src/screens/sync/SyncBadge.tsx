import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, Row, Text, Touchable, type IconName} from '../../components';
import {selectAttentionCount} from '../../features/pendingChanges';
import {formatNumber, joinDetails} from '../../formatting';
import {useAppSelector} from '../../store';
import {selectConnection, selectWaitingCount, type ConnectionState} from '../../sync';
import {COMPACT_MAX_FONT_SCALE, createStyles, radius, spacing} from '../../theme';

/** Without an icon the badge shows the green dot. */
function getBadgeContent(
  connection: ConnectionState,
  waitingCount: number,
  attentionCount: number,
): {label: string; icon?: IconName} {
  const waitingText = waitingCount > 0 && formatNumber(waitingCount);
  if (attentionCount > 0) {
    return {label: joinDetails('Attention', formatNumber(attentionCount)), icon: 'alert-outline'};
  }
  if (connection === 'offline') {
    return {label: joinDetails('Offline', waitingText), icon: 'cloud-off-outline'};
  }
  if (waitingText) {
    return {label: joinDetails('Sending', waitingText), icon: 'cloud-upload-outline'};
  }
  return connection === 'online'
    ? {label: 'Online'}
    : {label: 'Connecting', icon: 'cloud-sync-outline'};
}

export function SyncBadge(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const connection = useAppSelector(selectConnection);
  const waitingCount = useAppSelector(selectWaitingCount);
  const attentionCount = useAppSelector(selectAttentionCount);
  const {label, icon} = getBadgeContent(connection, waitingCount, attentionCount);
  const color = attentionCount > 0 ? 'warning' : 'onSolid';

  return (
    <Touchable
      aria-label={`Sync: ${label}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}>
      <Row gap="xs" style={[styles.badge, attentionCount > 0 && styles.warning]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : <View style={styles.dot} />}
        <Text variant="smallStrong" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  target: {justifyContent: 'center'},
  badge: {
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.solidOverlay,
  },
  warning: {backgroundColor: tones.warning.tint},
  dot: {
    width: 8,
    height: 8,
    margin: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.progress,
  },
}));
