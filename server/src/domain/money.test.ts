import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {MAX_AMOUNT_CENTS} from './limits.ts';
import {formatGroupedAmount, formatPlainAmount, parseAmount, prorateAmount} from './money.ts';

describe('parseAmount', () => {
  it.each([
    ['7.45', 'EUR', 745],
    ['7,45', 'EUR', 745],
    [' .5 ', 'EUR', 50],
    ['1.15', 'USD', 115],
    ['1000', 'CLP', 1000],
    ['1.255', 'BHD', 1255],
  ])('parses "%s" in %s as %i', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  it.each([
    ['', 'EUR'],
    ['.', 'EUR'],
    ['-1', 'EUR'],
    ['1e3', 'EUR'],
    ['1,000', 'EUR'],
    ['1.000', 'CLP'],
    ['9'.repeat(20), 'EUR'],
  ])('returns null for "%s" in %s', (text, currency) => {
    expect(parseAmount(text, currency)).toBeNull();
  });

  it('inverts formatPlainAmount', () => {
    const property = fc.property(
      fc.integer({min: 0, max: MAX_AMOUNT_CENTS}),
      fc.constantFrom('EUR', 'JPY', 'BHD'),
      (cents, currency) => {
        expect(parseAmount(formatPlainAmount(cents, currency), currency)).toBe(cents);
      },
    );

    fc.assert(property, {seed: 1});
  });
});

describe('formatGroupedAmount', () => {
  it.each([
    [2000, 'CLP', '2,000'],
    [3765, 'BHD', '3.765'],
    [-123456789, 'GBP', '-1,234,567.89'],
    [5, 'GBP', '0.05'],
  ])('formats %i %s as %s', (cents, currency, expected) => {
    expect(formatGroupedAmount(cents, currency)).toBe(expected);
  });
});

describe('prorateAmount', () => {
  it.each([
    [100, 1, 3, 33],
    [100, 2, 3, 67],
    [1, 1, 2, 1],
    [100, 0, 0, 0],
    [999_999_999_999, 999_999_999_998, 999_999_999_999, 999_999_999_998],
  ])('computes %i × %i ÷ %i as %i', (cents, part, whole, expected) => {
    expect(prorateAmount(cents, part, whole)).toBe(expected);
  });
});
