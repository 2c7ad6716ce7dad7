import {useFormikContext} from 'formik';
import {useState, type ReactElement, type Ref} from 'react';
import type {TextInput} from 'react-native';
import {Button, FormTextField, IconButton, Row} from '../../../components';
import {extractProductBarcode, MAX_ALTERNATE_BARCODE_COUNT, MAX_CODE_LENGTH} from '../../../domain';
import type {ProductFormValues} from '../../../features/catalogue/productFormValues';
import {ScanCodeSheet, type Scan} from '../../../scanning';

export function BarcodeFields({firstFieldRef}: {firstFieldRef: Ref<TextInput>}): ReactElement {
  const {
    values: {barcodes},
    setFieldValue,
    setFieldTouched,
  } = useFormikContext<ProductFormValues>();
  const [scannedIndex, setScannedIndex] = useState<number | null>(null);
  const canAddBarcode = barcodes.every(Boolean) && barcodes.length <= MAX_ALTERNATE_BARCODE_COUNT;

  const removeBarcode = (removedIndex: number) =>
    setFieldValue(
      'barcodes',
      barcodes.filter((_barcode, index) => index !== removedIndex),
    );

  const handleScan = ({value}: Scan) => {
    setFieldTouched(`barcodes.${scannedIndex}`, true, false);
    setFieldValue(`barcodes.${scannedIndex}`, extractProductBarcode(value));
  };

  return (
    <>
      {barcodes.map((_barcode, index) => {
        const isMain = index === 0;
        const label = isMain ? 'Barcode' : `Barcode ${index + 1}`;
        return (
          <FormTextField
            key={index}
            ref={isMain ? firstFieldRef : undefined}
            name={`barcodes.${index}`}
            label={label}
            placeholder="Optional"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_CODE_LENGTH}
            trailing={
              <Row gap="none">
                {!isMain && (
                  <IconButton
                    icon="close"
                    label={`Remove ${label.toLowerCase()}`}
                    onPress={() => removeBarcode(index)}
                  />
                )}
                <IconButton
                  icon="barcode-scan"
                  color="link"
                  label={`Scan ${label.toLowerCase()}`}
                  onPress={() => setScannedIndex(index)}
                />
              </Row>
            }
          />
        );
      })}
      {canAddBarcode && (
        <Row>
          <Button
            label="Add another barcode"
            icon="plus"
            variant="link"
            size="small"
            onPress={() => setFieldValue('barcodes', [...barcodes, ''])}
          />
        </Row>
      )}
      <ScanCodeSheet
        isOpen={scannedIndex !== null}
        entryLabel="Barcode"
        onScan={handleScan}
        onClose={() => setScannedIndex(null)}
      />
    </>
  );
}
