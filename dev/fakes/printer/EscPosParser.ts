import iconv from 'iconv-lite';
import type {PrintRow, TextRow} from '../../../src/printing/layout/types';
import {ByteReader, EndOfInputError, formatByte} from './ByteReader';
import {readBarcode} from './readBarcode';

/** The paper that came out between one `ESC @` and the next. */
export interface Printout {
  columnCount: number;
  rows: PrintRow[];
  isCut: boolean;
}

const LINE_FEED = 0x0a;
const COMMAND_PREFIXES: Partial<Record<number, string>> = {0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS'};
const ENCODINGS: Partial<Record<number, string>> = {
  0: 'cp437',
  2: 'cp850',
  16: 'windows1252',
  17: 'cp866',
  18: 'cp852',
  19: 'cp858',
};
const DOTS_PER_COLUMN = 12;
const EMPTY_LINE: TextRow = {type: 'text', text: '', indent: 0, isBold: false, isLarge: false};
const INITIAL_MODES = {
  isDoubleByte: true,
  isBold: false,
  isLarge: false,
  isCentered: false,
  moduleWidthDots: 3,
  heightDots: 162,
};

/** Interprets an ESC/POS stream, and throws on anything that a cheap printer could misprint. */
export class EscPosParser {
  readonly printouts: Printout[] = [];
  private readonly columnCount: number;
  private unparsedBytes: number[] = [];
  private modes = {...INITIAL_MODES};
  private encoding: string | undefined;
  private line = EMPTY_LINE;

  constructor(columnCount: number) {
    this.columnCount = columnCount;
  }

  /** A command may be split across chunks. */
  write(chunk: Uint8Array): void {
    const bytes = [...this.unparsedBytes, ...chunk];
    const reader = new ByteReader(bytes);
    this.unparsedBytes = [];
    while (reader.offset < bytes.length) {
      const commandOffset = reader.offset;
      try {
        this.parseNext(reader);
      } catch (error) {
        if (!(error instanceof EndOfInputError)) {
          throw error;
        }
        this.unparsedBytes = bytes.slice(commandOffset);
      }
    }
  }

  end(): void {
    if (this.unparsedBytes.length > 0 || this.line !== EMPTY_LINE) {
      throw new Error('the stream ends inside a command or an unterminated line');
    }
  }

  private getPrintout(): Printout {
    const printout = this.printouts.at(-1);
    if (!printout) {
      throw new Error('the stream must begin with ESC @');
    }
    return printout;
  }

  private parseNext(reader: ByteReader): void {
    const byte = reader.readByte();
    const prefix = COMMAND_PREFIXES[byte];
    if (prefix) {
      this.executeCommand(`${prefix} ${String.fromCharCode(reader.readByte())}`, reader);
    } else if (byte === LINE_FEED) {
      this.getPrintout().rows.push(this.line);
      this.line = EMPTY_LINE;
    } else if (byte < 0x20 || byte === 0x7f) {
      throw new Error(`unknown control byte ${formatByte(byte)}`);
    } else {
      this.appendCharacter(byte);
    }
  }

  private executeCommand(name: string, reader: ByteReader): void {
    switch (name) {
      case 'ESC @':
        this.modes = {...INITIAL_MODES};
        this.encoding = undefined;
        this.line = EMPTY_LINE;
        this.printouts.push({columnCount: this.columnCount, rows: [], isCut: false});
        break;
      case 'FS .':
        this.modes.isDoubleByte = false;
        break;
      case 'ESC t':
        this.encoding = ENCODINGS[reader.readParameter(name, Object.keys(ENCODINGS).map(Number))];
        break;
      case 'ESC E':
        this.modes.isBold = reader.readParameter(name, [0, 1]) === 1;
        break;
      case 'ESC a':
        this.modes.isCentered = reader.readParameter(name, [0, 1]) === 1;
        break;
      case 'GS !':
        this.modes.isLarge = reader.readParameter(name, [0x00, 0x11]) === 0x11;
        break;
      case 'GS h':
        this.modes.heightDots = reader.readByte();
        break;
      case 'GS w':
        this.modes.moduleWidthDots = reader.readParameter(name, [2, 3, 4, 5, 6]);
        break;
      case 'GS H':
        reader.readParameter(name, [0]);
        break;
      case 'GS k':
        this.printBarcode(reader);
        break;
      case 'GS V':
        reader.readParameter(name, [0, 1]);
        this.getPrintout().isCut = true;
        break;
      default:
        throw new Error(`unknown command ${name}`);
    }
  }

  private appendCharacter(byte: number): void {
    const {isDoubleByte, isCentered, isBold, isLarge} = this.modes;
    if (isDoubleByte || !this.encoding) {
      throw new Error('text must follow FS . and ESC t');
    }
    if (isCentered) {
      throw new Error('text must be left-aligned, but ESC a 1 is in effect');
    }
    const character = iconv.decode(Uint8Array.of(byte), this.encoding);
    const {text, indent} = this.line;
    const scale = isLarge ? 2 : 1;
    this.line =
      text === '' && character === ' '
        ? {...this.line, indent: indent + scale}
        : {...this.line, text: text + character, isBold, isLarge};
    if (this.line.indent + this.line.text.length * scale > this.columnCount) {
      throw new Error(`line exceeds ${this.columnCount} columns: ${this.line.text}`);
    }
  }

  private printBarcode(reader: ByteReader): void {
    const {moduleCount, ...barcode} = readBarcode(reader);
    const {moduleWidthDots, heightDots} = this.modes;
    const paperWidthDots = this.columnCount * DOTS_PER_COLUMN;
    if (this.line !== EMPTY_LINE) {
      throw new Error('GS k must be at the start of a line');
    }
    if (moduleCount * moduleWidthDots > paperWidthDots) {
      throw new Error(`barcode ${barcode.value} exceeds ${paperWidthDots} dots`);
    }
    this.getPrintout().rows.push({type: 'barcode', ...barcode, moduleWidthDots, heightDots});
  }
}
