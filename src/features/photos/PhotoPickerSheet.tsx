import {useState, type ReactElement} from 'react';
import {Banner, RowGroup, SettingsRow, Sheet, type SheetControlProps} from '../../components';
import {usePlatform, type ImageSource} from '../../platform';

const FAILURE_TEXTS = {
  permission_denied: 'Allow the camera to take a photo.',
  too_large: 'That picture is too large. Take a photo, or choose another one.',
  failed: "That picture couldn't be opened. Try another one.",
};

interface PhotoPickerSheetProps extends SheetControlProps {
  title?: string;
  /** Preview the data with `getImageUri`, and store it with `savePhoto` when the form is saved. */
  onPick: (base64: string) => void;
  /** Adds "Remove photo". */
  onRemove?: () => void;
}

export function PhotoPickerSheet({
  isOpen,
  title = 'Add a photo',
  ...props
}: PhotoPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={props.onClose}>
      <PhotoSources {...props} />
    </Sheet>
  );
}

function PhotoSources({
  onPick,
  onRemove,
  onClose,
}: Omit<PhotoPickerSheetProps, 'isOpen'>): ReactElement {
  const {imagePicker, permissions} = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<keyof typeof FAILURE_TEXTS>();

  const pickImage = async (source: ImageSource) => {
    setIsPicking(true);
    const result = await imagePicker.pickImage(source);
    setIsPicking(false);
    if (result.status === 'picked') {
      onPick(result.image.base64);
      onClose();
    } else {
      setFailure(result.status === 'cancelled' ? undefined : result.status);
    }
  };
  const rowProps = {hasChevron: false, isDisabled: isPicking};
  const settingsAction = {label: 'Open Settings', onPress: () => permissions.openSettings()};

  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={FAILURE_TEXTS[failure]}
          action={failure === 'permission_denied' ? settingsAction : undefined}
        />
      )}
      <RowGroup>
        <SettingsRow
          {...rowProps}
          icon="camera-outline"
          title="Take a photo"
          onPress={() => pickImage('camera')}
        />
        <SettingsRow
          {...rowProps}
          icon="image-multiple-outline"
          title="Choose from library"
          onPress={() => pickImage('library')}
        />
        {onRemove && (
          <SettingsRow
            {...rowProps}
            icon="trash-can-outline"
            tone="danger"
            title="Remove photo"
            onPress={() => {
              onRemove();
              onClose();
            }}
          />
        )}
      </RowGroup>
    </>
  );
}
