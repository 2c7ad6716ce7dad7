import {useField} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  GroupedRow,
  List,
  RadioRow,
  SearchField,
  SelectField,
  Sheet,
} from '../../../components';
import {normalizeSearchText} from '../../../domain';
import {spacing} from '../../../theme';

interface SearchableSelectFieldProps {
  name: string;
  label: string;
  hint?: string;
  searchPlaceholder: string;
  values: string[];
  getValueLabel: (value: string) => string;
  /** Replaces the list while `values` is loading or has failed to load. */
  fallback?: ReactNode;
}

/** A form field whose string is chosen from a long list. */
export function SearchableSelectField({
  name,
  label,
  hint,
  searchPlaceholder,
  values,
  getValueLabel,
  fallback,
}: SearchableSelectFieldProps): ReactElement {
  const [{value: selectedValue}, {touched, error}, {setValue}] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const query = normalizeSearchText(search);
  const matches = query
    ? values.filter(value => normalizeSearchText(getValueLabel(value)).includes(query))
    : values;

  const closeSheet = () => {
    setIsOpen(false);
    setSearch('');
  };
  const selectValue = (value: string) => {
    closeSheet();
    return setValue(value);
  };

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={touched ? error : undefined}
        value={selectedValue && getValueLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} layout="fixed" onClose={closeSheet}>
        <View style={styles.search}>
          <SearchField placeholder={searchPlaceholder} value={search} onChangeText={setSearch} />
        </View>
        {fallback || (
          <List
            key={query}
            data={matches}
            keyExtractor={value => value}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title="No matches"
                message="Check the spelling, or try fewer letters."
              />
            }
            renderItem={({item, index}) => (
              <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
                <RadioRow
                  title={getValueLabel(item)}
                  isChecked={item === selectedValue}
                  onPress={() => selectValue(item)}
                />
              </GroupedRow>
            )}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({search: {paddingHorizontal: spacing.lg}});
