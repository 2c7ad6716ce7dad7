import type {ReactElement} from 'react';
import type {Action} from '../buttons/action';
import type {IconName} from '../Icon';
import {RowGroup} from '../lists/RowGroup';
import {SettingsRow} from '../lists/SettingsRow';
import {Sheet, type SheetControlProps} from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  disabledReason?: string | null;
}

interface MenuSheetProps extends SheetControlProps {
  title: string;
  items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({items, ...sheetProps}: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.map(item => (
          <SettingsRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.disabledReason ?? item.description}
            tone={item.isDestructive ? 'danger' : 'primary'}
            hasChevron={false}
            isDisabled={Boolean(item.disabledReason)}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
