import type {Characteristic} from 'react-native-ble-manager';

/** The service and characteristic pairs through which thermal printers accept ESC/POS bytes. */
const PRINT_CHARACTERISTICS = [
  {service: '18f0', characteristic: '2af1'},
  {service: 'ff00', characteristic: 'ff02'},
  {service: 'ffe0', characteristic: 'ffe1'},
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    characteristic: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristic: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
];

const BLUETOOTH_BASE_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;

function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(BLUETOOTH_BASE_UUID_PATTERN, '$1');
}

export function findPrintCharacteristic(available: Characteristic[]): Characteristic | undefined {
  const writable = available.filter(
    ({properties}) => properties.Write ?? properties.WriteWithoutResponse,
  );
  return PRINT_CHARACTERISTICS.flatMap(known =>
    writable.filter(
      ({service, characteristic}) =>
        normalizeUuid(service) === known.service &&
        normalizeUuid(characteristic) === known.characteristic,
    ),
  )[0];
}
