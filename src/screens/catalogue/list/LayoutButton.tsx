import type {ReactElement} from 'react';
import {IconButton} from '../../../components';
import {
  selectIsGridLayout,
  setCatalogueLayout,
} from '../../../features/catalogue/catalogueSettingsSlice';
import {useAppDispatch, useAppSelector} from '../../../store';

export function LayoutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isGrid = useAppSelector(selectIsGridLayout);
  return (
    <IconButton
      variant="outlined"
      icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
      label={isGrid ? 'Show as list' : 'Show as grid'}
      onPress={() => dispatch(setCatalogueLayout(isGrid ? 'list' : 'grid'))}
    />
  );
}
