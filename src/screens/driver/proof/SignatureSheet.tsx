import {useState, type ReactElement} from 'react';
import {Button, Row, Sheet, Stack} from '../../../components';
import {SignaturePad} from './SignaturePad';

interface SignatureSheetProps {
  initialPath: string | null;
  /** Called however the sheet is closed, so that an accidental outside tap loses no signature. */
  onClose: (path: string | null) => void;
}

/** The pad is in the footer because iOS's scroll view cancels its children's touches to scroll. */
export function SignatureSheet({initialPath, onClose}: SignatureSheetProps): ReactElement {
  const [path, setPath] = useState(initialPath ?? '');
  const closeSheet = () => onClose(path || null);
  return (
    <Sheet
      isOpen
      title="Signature"
      onClose={closeSheet}
      footer={
        <Stack gap="lg">
          <SignaturePad path={path} onChange={setPath} />
          <Row>
            <Button label="Clear" variant="secondary" onPress={() => setPath('')} />
            <Button label="Done" fill onPress={closeSheet} />
          </Row>
        </Stack>
      }
    />
  );
}
