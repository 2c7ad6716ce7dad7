/** Parses text in one notation. Returns the value in a canonical form, or null if it is invalid. */
type NotationParser<Notation> = (text: string, notation: Notation) => string | null;

/** Returns no value for invalid text, one for readable text, and several for ambiguous text. */
export type ValueParser = (text: string) => string[];

interface NotationOptions<Notation> {
  notations: readonly Notation[];
  parse: NotationParser<Notation>;
  /** Every value of this type in the file. Called only once a value proves ambiguous. */
  listFileValues: () => string[];
  /** The user's answer, which overrides the file's evidence. */
  selected: Notation | undefined;
  /** The source's usual notation, for a file that offers no evidence. */
  sourceDefault: Notation | undefined;
}

/** A value that is valid in one notation only, such as 12,5 or 31/01/2027, is evidence for it. */
function inferNotations<Notation>(options: NotationOptions<Notation>): readonly Notation[] {
  const {notations, parse, sourceDefault} = options;
  const evidence = new Set(
    [...new Set(options.listFileValues())].flatMap(text => {
      const validNotations = notations.filter(notation => parse(text, notation) !== null);
      return validNotations.length === 1 ? validNotations : [];
    }),
  );
  if (evidence.size > 0) {
    return [...evidence];
  }
  return sourceDefault ? [sourceDefault] : notations;
}

/** Creates a parser for values, such as 1.234 or 01/02/2027, that depend on the file's notation. */
export function createValueParser<Notation>(options: NotationOptions<Notation>): ValueParser {
  let fileNotations: readonly Notation[] | undefined = options.selected
    ? [options.selected]
    : undefined;

  function parseInNotations(text: string, notations: readonly Notation[]): string[] {
    return [...new Set(notations.flatMap(notation => options.parse(text, notation) ?? []))];
  }

  function parseValue(text: string): string[] {
    const values = parseInNotations(text, options.notations);
    if (values.length <= 1) {
      return values;
    }
    fileNotations ??= inferNotations(options);
    return parseInNotations(text, fileNotations);
  }

  const valuesByText = new Map<string, string[]>();
  return text => {
    const values = valuesByText.get(text) ?? parseValue(text);
    valuesByText.set(text, values);
    return values;
  };
}
