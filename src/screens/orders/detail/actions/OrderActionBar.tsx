import {Fragment, useState, type ReactElement} from 'react';
import {Button, IconButton, MenuSheet, Row, useIsCompactWidth} from '../../../../components';
import {formatOrderNumber, type Order} from '../../../../domain';
import type {OrderAction} from '../../../components/orders/orderAction';

interface OrderActionBarProps {
  order: Order;
  actions: OrderAction[];
}

export function OrderActionBar({order, actions}: OrderActionBarProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCompact = useIsCompactWidth();
  const primary = actions.find(({placement}) => placement === 'primary');
  const secondary = actions.find(({placement}) => placement === 'secondary');
  const menuItems = actions.filter(action => action !== primary && action !== secondary);
  const isSecondaryIconOnly = isCompact && primary !== undefined && !secondary?.isDestructive;

  return (
    <Row>
      {menuItems.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label="More actions"
          variant="secondary"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {secondary &&
        (isSecondaryIconOnly ? (
          <IconButton
            {...secondary}
            variant="secondary"
            isDisabled={Boolean(secondary.disabledReason)}
          />
        ) : (
          <Button
            {...secondary}
            variant={secondary.isDestructive ? 'danger' : 'secondary'}
            fill={!primary}
          />
        ))}
      {primary && <Button {...primary} icon={isCompact ? undefined : primary.icon} fill />}
      <MenuSheet
        isOpen={isMenuOpen}
        title={`Order ${formatOrderNumber(order)}`}
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
    </Row>
  );
}

export function OrderActionSheets({actions}: {actions: OrderAction[]}): ReactElement[] {
  return actions.map(({label, sheet}) => <Fragment key={label}>{sheet}</Fragment>);
}
