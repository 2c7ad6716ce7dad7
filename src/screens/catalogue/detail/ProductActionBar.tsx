import type {ReactElement} from 'react';
import {Button, IconButton, Row} from '../../../components';
import type {ProductItemProps} from '../components/productItemProps';

export function ProductActionBar({product, actions}: ProductItemProps): ReactElement {
  const {adjust, edit, print} = actions.getMenuItems(product);
  if (!adjust) {
    return <Button {...print} />;
  }
  return (
    <Row>
      <IconButton {...print} variant="secondary" />
      {edit && <Button label={edit.label} variant="secondary" fill onPress={edit.onPress} />}
      <Button label={adjust.label} fill onPress={adjust.onPress} />
    </Row>
  );
}
