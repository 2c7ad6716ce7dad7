import {expect, it} from 'vitest';
import {extractNationalNumber} from './phoneNumbers.ts';

it.each([
  ['01632 960001', '1632960001'],
  ['+44 1632 960001', '1632960001'],
  ['+44 (0)1632 960001', '1632960001'],
  ['0044 1632 960001', '1632960001'],
  ['(202) 555-0100', '2025550100'],
  ['1-202-555-0100', '2025550100'],
  ['+1 202 555 0100', '2025550100'],
  ['020 913 0001', '209130001'],
  ['+353 20 913 0001', '209130001'],
  ['0000000000', ''],
  [null, ''],
])('extracts from %o the national number %o', (phone, expected) => {
  expect(extractNationalNumber(phone)).toBe(expected);
});
