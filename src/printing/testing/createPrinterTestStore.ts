import type {FakePrinterState} from '../../../dev/fakes/printer/FakePrinterTransport';
import {createTestStore, type TestStore, type TestStoreOptions} from '../../testing/testStore';
import {setPrinter} from '../printerSettingsSlice';
import {TEST_PRINTER} from './testPrinter';

export interface PrinterTestOptions extends TestStoreOptions {
  hasPrinter?: boolean;
  printerState?: Partial<FakePrinterState>;
}

export async function createPrinterTestStore({
  hasPrinter = true,
  printerState = {},
  ...options
}: PrinterTestOptions = {}): Promise<TestStore> {
  const testStore = await createTestStore(options);
  testStore.platform.printer.setState(printerState);
  if (hasPrinter) {
    testStore.store.dispatch(setPrinter(TEST_PRINTER));
  }
  return testStore;
}
