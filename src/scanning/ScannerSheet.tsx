import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Sheet, type SheetControlProps} from '../components';
import {createStyles, radius} from '../theme';
import {ScannerPanel, type ScannerPanelProps} from './ScannerPanel';

interface ScannerSheetProps extends SheetControlProps, Omit<ScannerPanelProps, 'layout'> {
  title: string;
  footer?: ReactNode;
}

/** A scanner in a sheet that stays open for any number of scans. */
export function ScannerSheet({
  isOpen,
  onClose,
  title,
  footer,
  ...panelProps
}: ScannerSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} footer={footer}>
      <View style={styles.panel}>
        <ScannerPanel {...panelProps} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
