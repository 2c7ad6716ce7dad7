import type {ChangePayload} from '../../src/domain';
import {buildBarcode} from '../api/barcodes';

const FIRST_ITEM_NUMBER = 417_230_101;
const LOW_STOCK_THRESHOLD = 5;

type ProductRow = [name: string, sku: string, priceCents: number, stock: number, shelf: string];

// `stock` is what remains after every demo order, before the demo audit's variances.
const ROWS_BY_CATEGORY: Record<string, ProductRow[]> = {
  'Coffee & tea': [
    ['Espresso beans 1 kg', 'COF-ESP-1K', 2400, 3, 'A1'],
    ['House filter coffee 250 g', 'COF-FIL-250', 745, 38, 'A1'],
    ['Decaf ground coffee 250 g', 'COF-DEC-250', 795, 17, 'A1'],
    ['Breakfast tea, 80 bags', 'TEA-BRK-80', 425, 64, 'A2'],
    ['Earl Grey loose leaf 125 g', 'TEA-EGR-125', 560, 22, 'A2'],
    ['Peppermint tea, 20 bags', 'TEA-MNT-20', 310, 31, 'A2'],
    ['Drinking chocolate 300 g', 'CHO-DRK-300', 650, 19, 'A3'],
  ],
  'Oils & sauces': [
    ['Olive oil 500 ml', 'OIL-EV-500', 1150, 0, 'B1'],
    ['Rapeseed oil 500 ml', 'OIL-RAP-500', 595, 26, 'B1'],
    ['Balsamic vinegar 250 ml', 'VIN-BAL-250', 875, 14, 'B1'],
    ['Tomato passata 680 g', 'SAU-PAS-680', 265, 72, 'B2'],
    ['Basil pesto 180 g', 'SAU-PES-180', 445, 29, 'B2'],
    ['Wholegrain mustard 200 g', 'SAU-MUS-200', 325, 21, 'B3'],
    ['Smoked chilli sauce 150 ml', 'SAU-CHI-150', 495, 16, 'B3'],
  ],
  Preserves: [
    ['Wildflower honey 340 g', 'HON-WF-340', 725, 4, 'C1'],
    ['Seville marmalade 340 g', 'JAM-MAR-340', 435, 33, 'C1'],
    ['Raspberry jam 340 g', 'JAM-RAS-340', 450, 27, 'C1'],
    ['Lemon curd 310 g', 'JAM-LEM-310', 415, 12, 'C2'],
    ['Red onion chutney 280 g', 'CHU-ONI-280', 395, 24, 'C2'],
    ['Crunchy peanut butter 285 g', 'NUT-PEA-285', 385, 41, 'C3'],
  ],
  'Dry goods': [
    ['Bronze-cut rigatoni 500 g', 'PAS-RIG-500', 345, 58, 'D1'],
    ['Spaghetti 500 g', 'PAS-SPA-500', 295, 66, 'D1'],
    ['Arborio rice 1 kg', 'RIC-ARB-1K', 525, 23, 'D2'],
    ['Puy lentils 500 g', 'PUL-PUY-500', 410, 18, 'D2'],
    ['Strong white flour 1.5 kg', 'FLO-WHI-15', 320, 45, 'D3'],
    ['Jumbo oats 1 kg', 'OAT-JUM-1K', 360, 37, 'D3'],
    ['Maple pecan granola 450 g', 'GRA-MAP-450', 575, 2, 'D4'],
    ['Sea salt flakes 250 g', 'SAL-FLK-250', 305, 49, 'D4'],
  ],
  Snacks: [
    ['Dark chocolate 70% 90 g', 'CHO-70-90', 375, 84, 'E1'],
    ['Salted caramel fudge 150 g', 'FUD-SAL-150', 465, 25, 'E1'],
    ['Butter shortbread 200 g', 'BIS-SHO-200', 395, 43, 'E2'],
    ['Rough oatcakes 250 g', 'BIS-OAT-250', 245, 36, 'E2'],
    ['Smoked almonds 120 g', 'NUT-ALM-120', 425, 5, 'E3'],
    ['Green olives 290 g', 'OLI-GRN-290', 480, 20, 'E3'],
  ],
  Drinks: [
    ['Cloudy apple juice 750 ml', 'JUI-APP-750', 385, 52, 'F1'],
    ['Elderflower cordial 500 ml', 'COR-ELD-500', 495, 28, 'F1'],
    ['Ginger beer 330 ml', 'SOD-GIN-330', 185, 96, 'F2'],
    ['Sparkling water 750 ml', 'WAT-SPK-750', 145, 120, 'F2'],
  ],
  Gifts: [
    ['Breakfast hamper', 'GIF-BRK', 3800, 9, 'G1'],
    ['Canvas tote bag', 'GIF-TOTE', 900, 34, 'G1'],
  ],
};

export type DemoProduct = ChangePayload<'product.create'> & {stock: number};

export function buildDemoProducts(): DemoProduct[] {
  return Object.entries(ROWS_BY_CATEGORY)
    .flatMap(([category, rows]) => rows.map(row => ({category, row})))
    .map(({category, row: [name, sku, price_cents, stock, shelf_location]}, index) => ({
      type: 'product.create',
      product_id: crypto.randomUUID(),
      name,
      sku,
      barcode: buildBarcode(FIRST_ITEM_NUMBER + index),
      price_cents,
      stock,
      low_stock_threshold: LOW_STOCK_THRESHOLD,
      category,
      shelf_location,
    }));
}
