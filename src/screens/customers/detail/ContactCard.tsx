import type {ReactElement} from 'react';
import {Avatar, Card, Icon, Row, Text} from '../../../components';
import type {CustomerContact} from '../../../features/customers/cachedCustomers';

export function ContactCard({
  contact: {name, phone, address},
}: {
  contact: CustomerContact;
}): ReactElement {
  const details = [
    {icon: 'phone-outline', text: phone},
    {icon: 'map-marker-outline', text: address},
  ] as const;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={52} />
        <Text role="heading" variant="heading" selectable fill>
          {name}
        </Text>
      </Row>
      {details
        .filter(({text}) => text)
        .map(({icon, text}) => (
          <Row key={icon} align="flex-start">
            <Icon name={icon} size={20} color="muted" />
            <Text selectable fill>
              {text}
            </Text>
          </Row>
        ))}
    </Card>
  );
}
