import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {IconTile, ListRow, RowGroup} from '../../../components';
import type {ProductFormValues} from '../../../features/catalogue/productFormValues';
import {getImageUri, Photo, PhotoPickerSheet} from '../../../features/photos';
import {radius} from '../../../theme';

const PREVIEW_SIZE = 56;

export function PhotoField(): ReactElement {
  const {values, setValues} = useFormikContext<ProductFormValues>();
  const [isPicking, setIsPicking] = useState(false);
  const hasPhoto = Boolean(values.photoBase64 ?? values.photo_url);
  const title = hasPhoto ? 'Change photo' : 'Add a photo';
  const replacePhoto = (photoBase64: string | null) =>
    setValues(current => ({...current, photoBase64, photo_url: null}));

  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          subtitle="Helps packers find it"
          leading={<PhotoPreview {...values} />}
          aria-label={title}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <PhotoPickerSheet
        isOpen={isPicking}
        title={title}
        onPick={replacePhoto}
        onRemove={hasPhoto ? () => replacePhoto(null) : undefined}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function PhotoPreview({photoBase64, photo_url}: ProductFormValues): ReactElement {
  if (photoBase64) {
    return <Image source={{uri: getImageUri(photoBase64)}} style={styles.preview} />;
  }
  if (photo_url) {
    return <Photo url={photo_url} label="Product photo" style={styles.preview} />;
  }
  return <IconTile icon="camera-plus-outline" size={PREVIEW_SIZE} />;
}

const styles = StyleSheet.create({
  preview: {width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.control},
});
