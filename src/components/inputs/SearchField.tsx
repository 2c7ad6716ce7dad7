import type {ReactElement} from 'react';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../Icon';
import {Stack} from '../layout/Stack';
import {InputBox, type InputBoxProps} from './InputBox';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps extends InputBoxProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function SearchField({fill, ...inputProps}: SearchFieldProps): ReactElement {
  const {placeholder, value, onChangeText} = inputProps;
  return (
    <Stack fill={fill}>
      <InputBox
        role="searchbox"
        aria-label={placeholder}
        background="surface"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        leading={<Icon name="magnify" color="muted" />}
        trailing={
          value !== '' && (
            <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
          )
        }
        {...inputProps}
      />
    </Stack>
  );
}
