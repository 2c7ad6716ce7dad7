import {useRef, useState, type ReactElement} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {Text} from '../../../components';
import {extendStroke, SIGNATURE_SIZE, startStroke} from '../../../features/delivery/signaturePath';
import {createStyles, radius, spacing} from '../../../theme';
import {Signature} from './Signature';

interface SignaturePadProps {
  path: string;
  onChange: (updatePath: (path: string) => string) => void;
}

export function SignaturePad({path, onChange}: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);
  // On Android, a move's locationX is relative to whichever view is under the finger, so a stroke
  // that leaves the pad would jump. Points use page coordinates minus this origin instead.
  const origin = useRef({x: 0, y: 0});

  const drawPoint = (draw: typeof startStroke, {nativeEvent}: GestureResponderEvent) => {
    const x = nativeEvent.pageX - origin.current.x;
    const y = nativeEvent.pageY - origin.current.y;
    onChange(currentPath => draw(currentPath, {x, y, padWidth}));
  };

  const handleGrant = (event: GestureResponderEvent) => {
    const {pageX, pageY, locationX, locationY} = event.nativeEvent;
    origin.current = {x: pageX - locationX, y: pageY - locationY};
    drawPoint(startStroke, event);
  };

  return (
    <View
      testID="signature-pad"
      onLayout={event => setPadWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={event => drawPoint(extendStroke, event)}
      style={styles.pad}>
      <View style={styles.baseline}>
        <Text variant="caption" color="muted" align="center" selectable={false}>
          Sign above the line
        </Text>
      </View>
      <Signature path={path} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  pad: {
    width: '100%',
    maxWidth: SIGNATURE_SIZE.width,
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    alignSelf: 'center',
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
