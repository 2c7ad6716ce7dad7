import type {ReactElement, ReactNode} from 'react';
import {Icon, Text, Touchable, type IconName} from '../../../components';
import {SIGNATURE_SIZE} from '../../../features/delivery/signaturePath';
import {createStyles, radius, spacing} from '../../../theme';

interface ProofTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** The photo or signature. Without it, the tile shows its icon and label. */
  children?: ReactNode;
}

export function ProofTile({label, icon, onPress, children}: ProofTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      {children || (
        <>
          <Icon name={icon} size={26} color="link" />
          <Text variant="captionStrong" color="link" align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    flex: 1,
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
