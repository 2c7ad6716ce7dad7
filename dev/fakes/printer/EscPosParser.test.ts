import {EscPosParser} from './EscPosParser';
import {getPrintedBarcodes, getPrintedLines} from './printoutContent';

const PREAMBLE = '\x1b@\x1c.\x1bt\x13';

function parseChunks(...chunks: string[]): EscPosParser {
  const parser = new EscPosParser(32);
  chunks.forEach(chunk =>
    parser.write(Uint8Array.from(chunk, character => character.charCodeAt(0))),
  );
  parser.end();
  return parser;
}

it('decodes text in the selected code page', () => {
  const {printouts} = parseChunks(PREAMBLE, 'Caf\x82 \xd5\n');

  expect(printouts.map(getPrintedLines)).toEqual([['Café €']]);
});

it('parses a command that is split across chunks', () => {
  const {printouts} = parseChunks(PREAMBLE, '\x1d', 'kI\x06{B10', '47');

  expect(printouts.map(getPrintedBarcodes)).toEqual([['1047']]);
});

it.each([
  ['an unknown command', `${PREAMBLE}\x1bp\x00`, 'unknown command ESC p'],
  ['an unknown control byte', `${PREAMBLE}\x03`, 'unknown control byte 0x03'],
  ['an unknown code page', `${PREAMBLE}\x1bt\x0d`, 'ESC t does not accept the parameter 0x0d'],
  ['text in double-byte mode', '\x1c.\x1b@\x1bt\x00a\n', 'text must follow FS .'],
  ['a stream without ESC @', '\n', 'must begin with ESC @'],
  ['an overlong line', `${PREAMBLE}${'a'.repeat(33)}\n`, 'exceeds 32 columns'],
  ['an overlong large line', `${PREAMBLE}\x1d!\x11${'a'.repeat(17)}\n`, 'exceeds 32 columns'],
  ['an oversized barcode', `${PREAMBLE}\x1dw\x03\x1dkI\x09{B1234567`, 'exceeds 384 dots'],
  ['a barcode without a code set', `${PREAMBLE}\x1dkI\x041047`, 'invalid code128 data'],
  ['an unterminated line', `${PREAMBLE}a`, 'unterminated line'],
])('rejects %s', (_name, stream, expectedMessage) => {
  expect(() => parseChunks(stream)).toThrow(expectedMessage);
});
