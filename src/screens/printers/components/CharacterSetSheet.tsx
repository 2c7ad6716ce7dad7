import type {ReactElement} from 'react';
import {
  RadioRow,
  RowGroup,
  Sheet,
  Text,
  type Option,
  type SheetControlProps,
} from '../../../components';
import {joinDetails} from '../../../formatting';
import {getCharacterSample} from '../../../printing/documents/testPage';
import {CODE_PAGE_NAMES, type CodePage} from '../../../printing/printerConfig';
import {updatePrintFormat} from '../../../printing/printerSettingsSlice';
import {useAppDispatch} from '../../../store';

const CODE_PAGE_OPTIONS: Option<CodePage>[] = [
  {value: 'cp850', label: 'Western European'},
  {value: 'cp858', label: 'Western European with €'},
  {value: 'windows1252', label: 'Windows Western with €'},
  {value: 'cp852', label: 'Central European'},
  {value: 'cp866', label: 'Cyrillic'},
  {value: 'cp437', label: 'Basic'},
];

interface CharacterSetSheetProps extends SheetControlProps {
  selectedCodePage: CodePage;
}

export function CharacterSetSheet({
  selectedCodePage,
  isOpen,
  onClose,
}: CharacterSetSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function selectCodePage(codePage: CodePage): void {
    dispatch(updatePrintFormat({code_page: codePage}));
    onClose();
  }

  return (
    <Sheet title="Character set" isOpen={isOpen} onClose={onClose}>
      <Text color="muted">
        Not every printer has every set. Print a test page after a change, and compare its letters.
      </Text>
      <RowGroup>
        {CODE_PAGE_OPTIONS.map(({value, label}) => (
          <RadioRow
            key={value}
            title={label}
            subtitle={joinDetails(CODE_PAGE_NAMES[value], getCharacterSample(value))}
            isChecked={value === selectedCodePage}
            onPress={() => selectCodePage(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
