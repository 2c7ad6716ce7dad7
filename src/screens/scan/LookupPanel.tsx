import type {ReactElement} from 'react';
import {Button, IconTile} from '../../components';
import {isConnectionError} from '../../services/apiError';
import {getErrorText} from '../../services/errorText';
import {LookupHeading} from './LookupHeading';
import {ProductPanel} from './ProductPanel';
import {UnknownCodePanel} from './UnknownCodePanel';
import type {Lookup} from './useCodeLookup';

interface LookupPanelProps {
  lookup: Lookup;
  onLookUp: (code: string) => void;
  onClose: () => void;
}

/** Rendered below the camera instead of in a sheet, so that the next scan needs no tap. */
export function LookupPanel({lookup, onLookUp, onClose}: LookupPanelProps): ReactElement {
  switch (lookup.kind) {
    case 'product':
      return <ProductPanel productId={lookup.productId} onClose={onClose} />;
    case 'unknown_code':
      return <UnknownCodePanel barcode={lookup.barcode} onClose={onClose} />;
    case 'order_loading':
      return (
        <LookupHeading
          leading={<IconTile icon="magnify" size={48} />}
          title="Finding the order…"
          detail={lookup.orderNumber}
          onClose={onClose}
        />
      );
    case 'order_not_found':
      return (
        <LookupHeading
          leading={<IconTile icon="receipt-text-remove-outline" tone="danger" size={48} />}
          title="Order not found"
          detail={`Your business has no order ${lookup.orderNumber}.`}
          onClose={onClose}
        />
      );
    case 'order_failed':
      return (
        <>
          <LookupHeading
            leading={<IconTile icon="cloud-off-outline" tone="warning" size={48} />}
            title="Not on this phone"
            detail={
              isConnectionError(lookup.error)
                ? `Connect to look up ${lookup.orderNumber}.`
                : getErrorText(lookup.error)
            }
            onClose={onClose}
          />
          <Button label="Try again" icon="refresh" onPress={() => onLookUp(lookup.labelCode)} />
        </>
      );
  }
}
