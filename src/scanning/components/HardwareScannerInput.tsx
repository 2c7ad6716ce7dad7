import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';

// No event reports that another field has released the focus.
const FOCUS_POLL_INTERVAL_MS = 200;
const MAX_BUFFER_LENGTH = 1000;
const TERMINATOR_PATTERN = /[\n\t]/;

interface HardwareScannerInputProps {
  onCode: (code: string) => void;
}

/**
 * An invisible field for Bluetooth and USB scanners, which type a code followed by Enter or Tab.
 *
 * React Native drops `clear()` when a keystroke arrives first, so clearing after each code would
 * join fast scans. The field is multiline instead, and each complete line is one code.
 */
export function HardwareScannerInput({onCode}: HardwareScannerInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const consumedLength = useRef(0);
  const incompleteLine = useRef('');
  const [isBufferFull, setIsBufferFull] = useState(false);

  useEffect(() => {
    const focusInputWhenIdle = () => {
      if (!TextInput.State.currentlyFocusedInput()) {
        inputRef.current?.focus();
      }
    };
    focusInputWhenIdle();
    const timer = setInterval(focusInputWhenIdle, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // `clear()` carries the event count of the last render, so it must run after that render.
  useEffect(() => {
    if (isBufferFull) {
      inputRef.current?.clear();
    }
  }, [isBufferFull]);

  const handleChangeText = (text: string) => {
    const wasCleared =
      consumedLength.current > MAX_BUFFER_LENGTH && text.length <= MAX_BUFFER_LENGTH;
    const lines = text.slice(wasCleared ? 0 : consumedLength.current).split(TERMINATOR_PATTERN);
    incompleteLine.current = lines.pop() ?? '';
    consumedLength.current = text.length - incompleteLine.current.length;
    lines
      .map(line => line.trim())
      .filter(Boolean)
      .forEach(code => onCode(code));
    setIsBufferFull(incompleteLine.current === '' && text.length > MAX_BUFFER_LENGTH);
  };

  // On Android, Tab moves the focus instead of inserting a character.
  const handleBlur = () => {
    const code = incompleteLine.current.trim();
    if (code) {
      consumedLength.current += incompleteLine.current.length;
      incompleteLine.current = '';
      setIsBufferFull(consumedLength.current > MAX_BUFFER_LENGTH);
      inputRef.current?.focus();
      onCode(code);
    }
  };

  return (
    <TextInput
      ref={inputRef}
      aria-label="External reader input"
      multiline
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of size zero.
  input: {position: 'absolute', top: 0, width: '100%', height: 1, padding: 0, opacity: 0},
});
