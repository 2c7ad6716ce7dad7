import type {ImportPreview} from '../../services/generatedApi';

export type FieldMapping = ImportPreview['fields'][number];

/** Returns the headers of the columns that have values and belong to no field. */
export function listUnusedHeaders(
  columns: ImportPreview['columns'],
  fields: FieldMapping[],
): string[] {
  return columns
    .filter(({header, sample}) => sample && !fields.some(mapping => mapping.header === header))
    .map(({header}) => header);
}

/** Assigns `header` to `field`, and clears it on every other field. */
export function assignColumn(
  fields: FieldMapping[],
  {field, header}: FieldMapping,
): FieldMapping[] {
  return fields.map(mapping => {
    if (mapping.field === field) {
      return {field, header};
    }
    return mapping.header === header ? {...mapping, header: null} : mapping;
  });
}
