import type {ComponentProps, ReactElement} from 'react';
import {ProductTile} from '../../components';
import {useAppSelector} from '../../store';
import {selectProductById} from '../../sync';
import {usePhoto} from './usePhoto';

type TileProps = Omit<ComponentProps<typeof ProductTile>, 'photo'>;

/** A product's thumbnail, or its initials when it has none or the role cannot read products. */
export function ProductPhoto({
  productId,
  ...tileProps
}: TileProps & {productId: string}): ReactElement {
  const url = useAppSelector(state => selectProductById(state, productId)?.photo_url);
  return url ? <ThumbnailTile url={url} {...tileProps} /> : <ProductTile {...tileProps} />;
}

function ThumbnailTile({url, ...tileProps}: TileProps & {url: string}): ReactElement {
  const {uri} = usePhoto(url, 'thumbnail');
  return <ProductTile {...tileProps} photo={uri ? {uri} : null} />;
}
