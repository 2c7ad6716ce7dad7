import {useMemo, useState, type ReactElement} from 'react';
import {ListRow, RowGroup, Stepper, type SheetControlProps} from '../../components';
import type {Product} from '../../domain';
import {formatCount} from '../../formatting';
import {useAppSelector} from '../../store';
import {selectBusiness} from '../../sync';
import {createProductLabel} from '../documents/productLabel';
import type {PrintDocument} from '../layout/types';
import {PrintSheet} from './PrintSheet';

const MAX_COPY_COUNT = 200;

interface ProductLabelSheetProps extends SheetControlProps {
  products: readonly Product[];
}

export function ProductLabelSheet({
  products,
  isOpen,
  onClose,
}: ProductLabelSheetProps): ReactElement {
  const currency = useAppSelector(selectBusiness)?.currency;
  const [copyCount, setCopyCount] = useState(1);
  const documents = useMemo(
    () =>
      isOpen && currency
        ? products.flatMap(product =>
            new Array<PrintDocument>(copyCount).fill(createProductLabel(product, currency)),
          )
        : [],
    [copyCount, currency, isOpen, products],
  );
  const title = formatCount(documents.length, 'label');

  return (
    <PrintSheet
      request={{title, documents}}
      actionLabel={`Print ${title}`}
      isOpen={isOpen}
      onClose={onClose}>
      <RowGroup>
        <ListRow
          title={products.length === 1 ? 'Copies' : 'Copies of each'}
          control={
            <Stepper
              label="Copies"
              value={copyCount}
              min={1}
              max={MAX_COPY_COUNT}
              onChange={setCopyCount}
            />
          }
        />
      </RowGroup>
    </PrintSheet>
  );
}
