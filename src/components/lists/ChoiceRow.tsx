import type {ReactElement} from 'react';
import {Icon} from '../Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface ChoiceRowProps extends ListRowProps {
  isChecked: boolean;
  onPress: () => void;
}

/** The mark of a selectable row or card, which itself carries the role and the checked state. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isChecked ? 'link' : 'muted'}
    />
  );
}

export function CheckboxRow({isChecked, leading, ...rowProps}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <>
          <CheckMark isChecked={isChecked} />
          {leading}
        </>
      }
    />
  );
}

export function RadioRow({isChecked, trailing, ...rowProps}: ChoiceRowProps): ReactElement {
  const mark = (
    <Icon
      name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={isChecked ? 'link' : 'muted'}
    />
  );
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailing={
        <>
          {trailing}
          {mark}
        </>
      }
    />
  );
}
