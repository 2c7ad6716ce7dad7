import {useState, type ReactElement} from 'react';
import {ConfirmSheet, RowGroup, SettingsRow, Switch} from '../../../components';
import {joinDetails} from '../../../formatting';
import {getCharacterSample} from '../../../printing/documents/testPage';
import {usePrintQueue} from '../../../printing/jobs/PrintQueueProvider';
import {CODE_PAGE_NAMES, type PrinterConfig} from '../../../printing/printerConfig';
import {
  forgetPrinter,
  selectShouldPrintLabelWhenPacked,
  setPrintLabelWhenPacked,
  updatePrintFormat,
} from '../../../printing/printerSettingsSlice';
import {useAppDispatch, useAppSelector} from '../../../store';
import {CharacterSetSheet} from './CharacterSetSheet';
import {PrinterCard} from './PrinterCard';

export function PrinterSettings({printer}: {printer: PrinterConfig}): ReactElement {
  const dispatch = useAppDispatch();
  const queue = usePrintQueue();
  const shouldPrintLabelWhenPacked = useAppSelector(selectShouldPrintLabelWhenPacked);
  const [openSheet, setOpenSheet] = useState<'character_set' | 'forget' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleForget(): void {
    queue.discardAllJobs();
    dispatch(forgetPrinter());
  }

  return (
    <>
      <PrinterCard printer={printer} />
      <RowGroup>
        <SettingsRow
          icon="translate"
          title="Character set"
          subtitle={joinDetails(
            CODE_PAGE_NAMES[printer.code_page],
            getCharacterSample(printer.code_page),
          )}
          onPress={() => setOpenSheet('character_set')}
        />
        <SettingsRow
          icon="content-cut"
          title="Cut the paper"
          subtitle="Only for printers with a cutter"
          control={
            <Switch
              label="Cut the paper"
              value={printer.has_cutter}
              onChange={hasCutter => dispatch(updatePrintFormat({has_cutter: hasCutter}))}
            />
          }
        />
        <SettingsRow
          icon="package-variant-closed-check"
          title="Print label when packed"
          subtitle="For orders packed on this phone"
          control={
            <Switch
              label="Print label when packed"
              value={shouldPrintLabelWhenPacked}
              onChange={isEnabled => dispatch(setPrintLabelWhenPacked(isEnabled))}
            />
          }
        />
        <SettingsRow
          icon="link-variant-off"
          tone="danger"
          title="Forget printer"
          hasChevron={false}
          onPress={() => setOpenSheet('forget')}
        />
      </RowGroup>
      <CharacterSetSheet
        selectedCodePage={printer.code_page}
        isOpen={openSheet === 'character_set'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={`Forget ${printer.name}?`}
        message="Its settings and anything not yet printed are removed from this phone. You can pair it again at any time."
        confirmLabel="Forget"
        isDestructive
        isOpen={openSheet === 'forget'}
        onConfirm={handleForget}
        onClose={closeSheet}
      />
    </>
  );
}
