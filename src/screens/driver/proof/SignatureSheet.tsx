import {useState, type ReactElement} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {Button, Row, Sheet, Text} from '../../../components';
import {extendStroke, SIGNATURE_SIZE, startStroke} from '../../../features/delivery/signaturePath';
import {createStyles, radius, spacing} from '../../../theme';
import {Signature} from './Signature';

interface SignatureSheetProps {
  initialPath: string | null;
  /** Called however the sheet is closed, so that a stray tap outside it loses no signature. */
  onClose: (path: string | null) => void;
}

export function SignatureSheet({initialPath, onClose}: SignatureSheetProps): ReactElement {
  const styles = useStyles();
  const [path, setPath] = useState(initialPath ?? '');
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);
  const closeSheet = () => onClose(path || null);

  const drawPoint = (draw: typeof startStroke, {nativeEvent}: GestureResponderEvent) => {
    const point = {x: nativeEvent.locationX, y: nativeEvent.locationY, padWidth};
    setPath(currentPath => draw(currentPath, point));
  };

  return (
    <Sheet
      isOpen
      title="Signature"
      onClose={closeSheet}
      footer={
        <Row>
          <Button label="Clear" variant="secondary" onPress={() => setPath('')} />
          <Button label="Done" fill onPress={closeSheet} />
        </Row>
      }>
      <View
        testID="signature-pad"
        onLayout={event => setPadWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          drawPoint(startStroke, event);
          // True stops Android's native scroll view from taking over the touch.
          return true;
        }}
        onResponderMove={event => drawPoint(extendStroke, event)}
        style={styles.pad}>
        <View style={styles.baseline}>
          <Text variant="caption" color="muted" align="center" selectable={false}>
            Sign above the line
          </Text>
        </View>
        <Signature path={path} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  pad: {
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  baseline: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.textMuted,
    pointerEvents: 'none',
  },
}));
