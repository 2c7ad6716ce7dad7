import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconTile, RadioRow, RowGroup} from '../../../components';
import {ROLES, type Role} from '../../../domain';
import {ROLE_DETAILS} from '../../../features/team/roles';
import {ROLE_LABELS} from '../../../formatting';

interface RolePickerProps {
  value: Role;
  isDisabled?: boolean;
  onChange: (role: Role) => void;
}

export function RolePicker({value, isDisabled, onChange}: RolePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Role">
      <RowGroup>
        {ROLES.map(role => {
          const {description, icon, tone} = ROLE_DETAILS[role];
          return (
            <RadioRow
              key={role}
              title={ROLE_LABELS[role]}
              subtitle={description}
              leading={<IconTile icon={icon} tone={tone} size={36} />}
              isChecked={role === value}
              isDisabled={isDisabled && role !== value}
              onPress={() => role !== value && onChange(role)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
