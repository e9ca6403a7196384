import { memo, type ReactElement } from 'react';

import type { SortOrder } from '../../../domain/search/search-request';
import { OptionMenu, type MenuOption } from '../../../ui/option-menu';

interface SortMenuProps {
  sortOrder: SortOrder;
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

const SORT_OPTIONS: readonly MenuOption<SortOrder>[] = [
  { value: 'bestMatch', label: 'Best match' },
  { value: 'bibleOrder', label: 'Bible order' },
];

export const SortMenu = memo(function SortMenu({ sortOrder, onSortOrderChange }: SortMenuProps): ReactElement {
  return <OptionMenu title="Sort by" options={SORT_OPTIONS} value={sortOrder} onValueChange={onSortOrderChange} />;
});
