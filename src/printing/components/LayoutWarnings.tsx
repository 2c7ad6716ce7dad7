import type {ReactElement} from 'react';
import {Banner} from '../../components';
import type {PrintLayout} from '../layout/types';

const MAX_LISTED_CHARACTER_COUNT = 10;

export function LayoutWarnings({layouts}: {layouts: PrintLayout[]}): ReactElement {
  const characters = [...new Set(layouts.flatMap(layout => layout.missingCharacters))];
  const listedCharacters = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const suffix = characters.length > MAX_LISTED_CHARACTER_COUNT ? ' and more' : '';
  return (
    <>
      {characters.length > 0 && (
        <Banner
          tone="warning"
          title={`The printer can’t print ${listedCharacters}${suffix}`}
          message="The preview shows what prints instead. Edit the text, or try another character set in Printers."
        />
      )}
      {layouts.some(layout => layout.hasOmittedBarcode) && (
        <Banner
          tone="warning"
          title="A barcode can’t be printed"
          message="Use a barcode or SKU made of letters, digits and hyphens: up to 12 on 58 mm paper, or 21 on 80 mm."
        />
      )}
    </>
  );
}
