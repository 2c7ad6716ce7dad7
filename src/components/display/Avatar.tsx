import type {ReactElement} from 'react';
import {ProductTile} from './ProductTile';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({name, size = 40}: AvatarProps): ReactElement {
  return <ProductTile name={name} size={size} style={{borderRadius: size / 2}} />;
}
