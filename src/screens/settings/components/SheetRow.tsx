import {useState, type ComponentProps, type ComponentType, type ReactElement} from 'react';
import {SettingsRow, type SheetControlProps} from '../../../components';

interface SheetRowProps extends Omit<ComponentProps<typeof SettingsRow>, 'onPress'> {
  sheet: ComponentType<SheetControlProps>;
}

/** A settings row that opens a sheet. The sheet mounts anew each time, so it starts empty. */
export function SheetRow({sheet: RowSheet, ...rowProps}: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <RowSheet isOpen onClose={() => setIsOpen(false)} />}
    </>
  );
}
