import {useState, type ReactElement} from 'react';
import {Button, Card, Text} from '../../../components';
import {ServerAddressSheet} from './ServerAddressSheet';

/** Replaces the sign-in form in a build that has no default server address. */
export function ChooseServerCard(): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Text variant="heading">Connect to your business</Text>
      <Text color="muted">
        Enter the address of your Packrun server, or open the link in your invite e-mail.
      </Text>
      <Button
        label="Enter server address"
        icon="server-network"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ServerAddressSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
