import {rasterizeSvg} from '../../server/scripts/rasterizeSvg.ts';
import {getPhotoUrl} from '../../src/domain';
import type {ApiClient} from '../api/apiClient';
import type {DemoProduct} from './demoProducts';
import {drawPackage, type PackageShape} from './packageDrawings';

// The other products have no photo, and show their initials.
const PACKAGES_BY_SKU: Record<string, [shape: PackageShape, color: string] | undefined> = {
  'COF-ESP-1K': ['bag', '#9A3F12'],
  'COF-FIL-250': ['bag', '#0F766E'],
  'COF-DEC-250': ['bag', '#2563A8'],
  'TEA-BRK-80': ['box', '#C0283C'],
  'TEA-EGR-125': ['tin', '#5B4BC4'],
  'TEA-MNT-20': ['box', '#12A074'],
  'CHO-DRK-300': ['tin', '#7C3F24'],
  'OIL-EV-500': ['bottle', '#5F8A1B'],
  'OIL-RAP-500': ['bottle', '#E2AE12'],
  'VIN-BAL-250': ['bottle', '#6B1F55'],
  'SAU-PAS-680': ['bottle', '#DC3A26'],
  'SAU-PES-180': ['jar', '#3F9137'],
  'SAU-MUS-200': ['jar', '#C4931A'],
  'SAU-CHI-150': ['bottle', '#B91C1C'],
  'HON-WF-340': ['jar', '#F0A010'],
  'JAM-MAR-340': ['jar', '#EA6A10'],
  'JAM-RAS-340': ['jar', '#C2264B'],
  'JAM-LEM-310': ['jar', '#EBC417'],
  'CHU-ONI-280': ['jar', '#86294F'],
  'NUT-PEA-285': ['jar', '#BE7A35'],
  'PAS-RIG-500': ['bag', '#E09A1A'],
  'PAS-SPA-500': ['box', '#1E56B8'],
  'RIC-ARB-1K': ['box', '#0E8F9E'],
  'FLO-WHI-15': ['bag', '#D1495B'],
  'OAT-JUM-1K': ['bag', '#4D8FD1'],
  'GRA-MAP-450': ['bag', '#D9681E'],
  'SAL-FLK-250': ['tin', '#2A9BC7'],
  'CHO-70-90': ['box', '#5B2E8C'],
  'FUD-SAL-150': ['box', '#C9772A'],
  'BIS-SHO-200': ['tin', '#C0283C'],
  'NUT-ALM-120': ['bag', '#7A4DB8'],
  'OLI-GRN-290': ['jar', '#7A9428'],
  'JUI-APP-750': ['bottle', '#9DB52C'],
  'COR-ELD-500': ['bottle', '#3FAF8A'],
  'SOD-GIN-330': ['bottle', '#C4701A'],
  'WAT-SPK-750': ['bottle', '#38A5DE'],
  'GIF-BRK': ['basket', '#D39A4E'],
  'GIF-TOTE': ['tote', '#4F46E5'],
};

/** Uploads the product's picture, if it has one, and returns the product with its `photo_url`. */
export async function addDemoPhoto(api: ApiClient, product: DemoProduct): Promise<DemoProduct> {
  const drawing = PACKAGES_BY_SKU[product.sku];
  if (!drawing) {
    return product;
  }
  const image = await rasterizeSvg(drawPackage(...drawing));
  const url = getPhotoUrl(crypto.randomUUID());
  await api.sendRequest({url, method: 'PUT', body: {base64: image.toString('base64')}});
  return {...product, photo_url: url};
}
