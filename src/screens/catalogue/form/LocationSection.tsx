import {useFormikContext} from 'formik';
import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Card, ChipRow, FormTextField} from '../../../components';
import {MAX_CODE_LENGTH, MAX_NAME_LENGTH, normalizeSearchText} from '../../../domain';
import {selectCategories} from '../../../features/catalogue/catalogueSelectors';
import type {ProductFormValues} from '../../../features/catalogue/productFormValues';
import {useAppSelector} from '../../../store';

const MAX_SUGGESTION_COUNT = 12;

export function LocationSection(): ReactElement {
  const {values, setFieldValue} = useFormikContext<ProductFormValues>();
  const shelfRef = useRef<TextInput>(null);
  const typedText = normalizeSearchText(values.category);
  const suggestions = useAppSelector(selectCategories)
    .filter(
      category => category !== values.category && normalizeSearchText(category).includes(typedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Card>
      <FormTextField
        name="category"
        label="Category"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
        nextFieldRef={shelfRef}
      />
      {suggestions.length > 0 && (
        <ChipRow
          label="Existing categories"
          options={suggestions.map(category => ({value: category, label: category}))}
          value={values.category}
          onChange={category => setFieldValue('category', category)}
        />
      )}
      <FormTextField
        ref={shelfRef}
        name="shelf_location"
        label="Shelf"
        placeholder="Optional"
        hint="Packing lists follow shelf order: A1, A2, B1…"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
      />
    </Card>
  );
}
