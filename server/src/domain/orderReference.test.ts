import {expect, it} from 'vitest';
import {getOrderLabelCode, matchesOrderLabel, parseOrderLabelCode} from './orderReference.ts';

const id = '3f9a2c1b-0000-4000-8000-000000000000';

it.each(['ORD-1047', '{BORD-1047', ' ord-1047 '])('parses label code %j', code => {
  expect(parseOrderLabelCode(code)).toEqual({number: 1047});
});

it('does not read a numeric SKU as a label code', () => {
  expect(parseOrderLabelCode('1047')).toBeUndefined();
});

it('matches a label printed before the order had a number', () => {
  const label = parseOrderLabelCode(getOrderLabelCode({id, number: null}));

  expect(matchesOrderLabel({id, number: 1047}, label)).toBe(true);
});
