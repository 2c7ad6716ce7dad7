import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {FormTextField, Row} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../domain';
import type {DeliveryValues} from '../../../features/delivery/completeDelivery';
import {getImageUri, PhotoPickerSheet} from '../../../features/photos';
import {ProofTile} from './ProofTile';
import {Signature} from './Signature';
import {SignatureSheet} from './SignatureSheet';

export function ProofFields(): ReactElement {
  const {values, setFieldValue} = useFormikContext<DeliveryValues>();
  const [openSheet, setOpenSheet] = useState<'photo' | 'signature' | null>(null);
  const {photoBase64, signaturePath} = values;

  const saveSignature = (path: string | null) => {
    void setFieldValue('signaturePath', path);
    setOpenSheet(null);
  };

  return (
    <>
      <FormTextField
        name="recipientName"
        label="Received by (optional)"
        background="surface"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Row>
        <ProofTile
          label={photoBase64 ? 'Change photo' : 'Add photo'}
          icon="camera-outline"
          onPress={() => setOpenSheet('photo')}>
          {photoBase64 && (
            <Image
              aria-hidden
              source={{uri: getImageUri(photoBase64)}}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ProofTile>
        <ProofTile
          label={signaturePath ? 'Change signature' : 'Add signature'}
          icon="draw"
          onPress={() => setOpenSheet('signature')}>
          {signaturePath && <Signature path={signaturePath} />}
        </ProofTile>
      </Row>
      <PhotoPickerSheet
        isOpen={openSheet === 'photo'}
        title="Delivery photo"
        onPick={base64 => setFieldValue('photoBase64', base64)}
        onRemove={photoBase64 ? () => setFieldValue('photoBase64', null) : undefined}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'signature' && (
        <SignatureSheet initialPath={signaturePath} onClose={saveSignature} />
      )}
    </>
  );
}
