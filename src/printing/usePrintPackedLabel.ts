import {useAppStore} from '../store';
import {selectBusiness, selectOrderById} from '../sync';
import {createOrderPrintRequest} from './documents/orderDocuments';
import {usePrintActions} from './jobs/usePrintActions';
import {layoutDocument} from './layout/layoutDocument';
import {selectPrinter, selectShouldPrintLabelWhenPacked} from './printerSettingsSlice';

/** Returns the function to call after "Mark packed". It prints the label if that setting is on. */
export function usePrintPackedLabel(): (orderId: string) => void {
  const store = useAppStore();
  const {submitJob} = usePrintActions({isJobVisible: false});

  return orderId => {
    // Read at call time, because a packing override can have just changed the amount due.
    const state = store.getState();
    const order = selectOrderById(state, orderId);
    const business = selectBusiness(state);
    const printer = selectPrinter(state);
    if (!order || !business || !printer || !selectShouldPrintLabelWhenPacked(state)) {
      return;
    }
    const request = createOrderPrintRequest('label', [order], business);
    const hasMissingCharacters = request.documents.some(
      blocks => layoutDocument(blocks, printer).missingCharacters.length > 0,
    );
    const warning = `${request.title} sent. Check it: some letters could not be printed.`;
    submitJob(hasMissingCharacters ? {...request, warning} : request);
  };
}
