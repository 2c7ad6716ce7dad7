export function formatByte(byte: number): string {
  return `0x${byte.toString(16).padStart(2, '0')}`;
}

/** The buffer ends inside a command, whose remaining bytes may arrive in the next chunk. */
export class EndOfInputError extends Error {}

export class ByteReader {
  offset = 0;
  private readonly bytes: readonly number[];

  constructor(bytes: readonly number[]) {
    this.bytes = bytes;
  }

  readByte(): number {
    const byte = this.bytes[this.offset];
    if (byte === undefined) {
      throw new EndOfInputError();
    }
    this.offset += 1;
    return byte;
  }

  readParameter(commandName: string, allowedValues: readonly number[]): number {
    const value = this.readByte();
    if (!allowedValues.includes(value)) {
      throw new Error(`${commandName} does not accept the parameter ${formatByte(value)}`);
    }
    return value;
  }

  readLengthPrefixedString(): string {
    return String.fromCharCode(...Array.from({length: this.readByte()}, () => this.readByte()));
  }

  readNullTerminatedString(): string {
    let text = '';
    for (let byte = this.readByte(); byte !== 0; byte = this.readByte()) {
      text += String.fromCharCode(byte);
    }
    return text;
  }
}
