import {memo} from 'react';
import {shallowEqual} from 'react-redux';
import {ChipRow, type Option} from '../../../components';
import {
  getCategoryFilter,
  selectCategories,
  selectFilteredProducts,
  type CatalogueFilter,
  type StatusFilter,
} from '../../../features/catalogue/catalogueSelectors';
import {useAppSelector} from '../../../store';

/** The row is not virtualised. */
const MAX_CATEGORY_CHIP_COUNT = 100;

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  {value: 'all', label: 'All'},
  {value: 'low_stock', label: 'Low stock'},
  {value: 'unavailable', label: 'Unavailable'},
  {value: 'archived', label: 'Archived'},
];

interface CatalogueFilterChipsProps {
  filter: CatalogueFilter;
  onChange: (filter: CatalogueFilter) => void;
}

export const CatalogueFilterChips = memo(({filter, onChange}: CatalogueFilterChipsProps) => {
  const categories = useAppSelector(selectCategories, shallowEqual);
  const counts = useAppSelector(
    state => STATUS_OPTIONS.map(({value}) => selectFilteredProducts(state, value).length),
    shallowEqual,
  );
  const statusOptions = STATUS_OPTIONS.map((option, index) => ({
    ...option,
    count: counts[index],
  })).filter(({value, count}) => count !== 0 || value === 'all' || value === filter);
  const categoryOptions = categories
    .slice(0, MAX_CATEGORY_CHIP_COUNT)
    .map(category => ({value: getCategoryFilter(category), label: category}));

  return (
    <ChipRow<CatalogueFilter>
      label="Show"
      options={[...statusOptions, ...categoryOptions]}
      value={filter}
      onChange={onChange}
    />
  );
});
