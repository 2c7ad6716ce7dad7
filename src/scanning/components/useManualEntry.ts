import {useState} from 'react';
import type {TextFieldProps} from '../../components';
import type {CameraNotice} from '../cameraNotice';

export interface ManualEntryProps {
  label: string;
  /** Null when the camera works and the user chose to type. */
  notice: CameraNotice | null;
  onSubmit: (code: string) => void;
  onUseCamera: () => void;
}

interface ManualEntry {
  fieldProps: TextFieldProps;
  submitCode: () => void;
}

export function useManualEntry({label, notice, onSubmit}: ManualEntryProps): ManualEntry {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const submitCode = () => {
    const code = text.trim();
    setText('');
    if (code) {
      onSubmit(code);
    } else {
      setError('Type a code first');
    }
  };

  return {
    submitCode,
    fieldProps: {
      label,
      error,
      value: text,
      placeholder: 'Type a code',
      autoFocus: notice === null,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      returnKeyType: 'search',
      submitBehavior: 'submit',
      onSubmitEditing: submitCode,
      onChangeText(nextText) {
        setText(nextText);
        setError(undefined);
      },
    },
  };
}
