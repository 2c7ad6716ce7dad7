import {sanitizeText} from './sanitizeText';

it.each([
  ['a combining accent', 'Cafe\u0301', 'Café'],
  ['typographic punctuation', '“Baker’s” – rye…', '"Baker\'s" - rye...'],
  ['tabs and narrow spaces', '1\u202f000\tkg', '1 000 kg'],
  ['Windows line breaks', 'a\r\nb', 'a\nb'],
  ['invisible characters', '\u202a555\u200b0117\ufeff', '5550117'],
  ['the euro sign', '5 €', '5 EUR'],
])('converts %s without reporting a loss', (_name, input, expectedText) => {
  expect(sanitizeText(input, 'cp850')).toEqual({text: expectedText, missingCharacters: []});
});

it('drops and reports an accent that the code page lacks', () => {
  expect(sanitizeText('Győr', 'cp850')).toEqual({text: 'Gyor', missingCharacters: ['ő']});
});

it('replaces each CJK character and emoji with one question mark', () => {
  expect(sanitizeText('茶 🍯', 'cp850')).toEqual({text: '? ?', missingCharacters: ['茶', '🍯']});
});

it('keeps Cyrillic in CP866', () => {
  expect(sanitizeText('Пекарня', 'cp866').text).toBe('Пекарня');
});
