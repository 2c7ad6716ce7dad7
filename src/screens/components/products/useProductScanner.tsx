import {useState, type ReactNode} from 'react';
import {
  extractProductBarcode,
  MAX_CODE_LENGTH,
  parseOrderLabelCode,
  type Product,
} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {createSerialQueue} from '../../../platform/serialQueue';
import {useScanResult, type Scan, type ScanResult} from '../../../scanning';
import {getErrorText} from '../../../services/errorText';
import {useAppStore} from '../../../store';
import {selectProductByCode} from '../../../sync';
import {LinkBarcodeSheet} from './LinkBarcodeSheet';

interface ProductScannerOptions {
  /** Records one unit. A rejection is shown as an error result. */
  onProduct: (product: Product) => ScanResult | Promise<ScanResult>;
  /** The products to list first when the user links an unknown code. */
  suggestedIds?: readonly string[];
}

interface ProductScanner extends ReturnType<typeof useScanResult> {
  handleScan: (scan: Scan) => void;
  linkSheet: ReactNode;
}

/** Resolves scans to products for a screen that records units, and links unknown codes. */
export function useProductScanner({
  onProduct,
  suggestedIds,
}: ProductScannerOptions): ProductScanner {
  const store = useAppStore();
  const canLink = usePermission('products.link_barcode');
  const {result, showResult, clearResult} = useScanResult();
  const [barcodeToLink, setBarcodeToLink] = useState<string | null>(null);
  // A scan can arrive while the previous one is being stored, and must see its effect.
  const [runSerially] = useState(createSerialQueue);

  const resolveScan = async ({value, format}: Scan): Promise<ScanResult> => {
    const product = selectProductByCode(store.getState(), value, format);
    if (product) {
      return onProduct(product);
    }
    if (parseOrderLabelCode(value)) {
      return {status: 'error', title: "That's an order label", detail: 'Scan the item itself'};
    }
    const barcode = extractProductBarcode(value);
    const action = {label: 'Link to product', onPress: () => setBarcodeToLink(barcode)};
    const isLinkable = canLink && barcode.length <= MAX_CODE_LENGTH;
    return {status: 'error', title: 'Unknown code', detail: barcode, ...(isLinkable && {action})};
  };

  const handleScan = (scan: Scan) =>
    runSerially(() => resolveScan(scan)).then(showResult, error =>
      showResult({status: 'error', title: 'Scan not saved', detail: getErrorText(error)}),
    );

  const linkSheet = barcodeToLink !== null && (
    <LinkBarcodeSheet
      barcode={barcodeToLink}
      suggestedIds={suggestedIds}
      onLinked={({name}) =>
        showResult({status: 'success', title: `Linked to ${name}`, detail: 'Now scan it again'})
      }
      onClose={() => setBarcodeToLink(null)}
    />
  );

  return {result, showResult, clearResult, handleScan, linkSheet};
}
