import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Icon, Row, Text} from '../../../components';
import {formatServerAddress, isSecureUrl} from '../../../features/account/serverAddress';
import {selectServerUrl} from '../../../features/session';
import {useAppSelector} from '../../../store';
import {ServerAddressSheet} from './ServerAddressSheet';

export function ServerAddressRow(): ReactElement {
  const serverUrl = useAppSelector(selectServerUrl);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row gap="xs" justify="center">
      <Icon
        name={isSecureUrl(serverUrl) ? 'lock-outline' : 'lock-open-variant-outline'}
        size={16}
        color="muted"
      />
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.address}>
        {formatServerAddress(serverUrl)}
      </Text>
      <Button
        label="Change"
        accessibilityLabel="Change server"
        variant="link"
        size="small"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ServerAddressSheet onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({address: {flexShrink: 1}});
