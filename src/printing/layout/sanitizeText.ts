import CodepageEncoder from '@point-of-sale/codepage-encoder';
import type {CodePage} from '../printerConfig';

/** Replacements that keep the meaning, so they are not reported as missing characters. */
const ASCII_EQUIVALENTS: [RegExp, string][] = [
  [/[‘’‚‛′ʼ]/, "'"],
  [/[“”„‟″«»]/, '"'],
  [/[‐‑‒–—―−]/, '-'],
  [/[•·]/, '*'],
  [/…/, '...'],
  [/×/, 'x'],
  [/€/, 'EUR'],
];

const LINE_BREAK_PATTERN = /\r\n?|[\u2028\u2029]/g;
const HORIZONTAL_SPACE_PATTERN = /[^\S\n ]/g;
/** Soft hyphen, zero-width characters, direction marks, byte-order mark and variation selectors. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NON_ASCII_PATTERN = /[^\n -~]/gu;
const CONTROL_PATTERN = /\p{Cc}/u;
const UNASSIGNED_CODE_POINT = 0xfffd;

const extendedCharactersByCodePage = new Map<CodePage, Set<string>>();

/**
 * The characters that encode to 0x80-0xFF. The encoder maps symbols such as `←` to bytes below
 * 0x20, which a printer executes as commands. It does so even for `§`, which is also in the upper
 * half of CP850, so each character is checked after encoding.
 */
function getExtendedCharacters(codePage: CodePage): Set<string> {
  let characters = extendedCharactersByCodePage.get(codePage);
  if (!characters) {
    characters = new Set(
      CodepageEncoder.getCodepoints(codePage, true)
        .filter(codePoint => codePoint !== UNASSIGNED_CODE_POINT)
        .map(codePoint => String.fromCodePoint(codePoint))
        .filter(character =>
          CodepageEncoder.encode(character, codePage).every(byte => byte >= 0x80),
        ),
    );
    extendedCharactersByCodePage.set(codePage, characters);
  }
  return characters;
}

export function isPrintable(text: string, codePage: CodePage): boolean {
  const extendedCharacters = getExtendedCharacters(codePage);
  return (text.match(NON_ASCII_PATTERN) ?? []).every(character =>
    extendedCharacters.has(character),
  );
}

interface SanitizedText {
  text: string;
  missingCharacters: string[];
}

/** Reduces `input` to line feeds and characters that encode to 0x20-0x7E or 0x80-0xFF. */
export function sanitizeText(input: string, codePage: CodePage): SanitizedText {
  const missingCharacters: string[] = [];

  function replaceCharacter(character: string): string {
    if (CONTROL_PATTERN.test(character)) {
      return '';
    }
    if (isPrintable(character, codePage)) {
      return character;
    }
    const equivalent = ASCII_EQUIVALENTS.find(([pattern]) => pattern.test(character));
    if (equivalent) {
      return equivalent[1];
    }
    missingCharacters.push(character);
    const baseCharacters = character.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '');
    return isPrintable(baseCharacters, codePage) ? baseCharacters : '?';
  }

  const text = input
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(HORIZONTAL_SPACE_PATTERN, ' ')
    .replace(NON_ASCII_PATTERN, replaceCharacter);
  return {text, missingCharacters};
}
