import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';

import type { SortOrder } from '../../../domain/search/search-request';
import { MAX_RANKED_MATCH_COUNT } from '../../../domain/search/search-result';
import { Banner } from '../../../ui/banner';

interface ResultLimitBannerProps {
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

export function ResultLimitBanner({ onSortOrderChange }: ResultLimitBannerProps): ReactElement {
  return (
    <Banner
      icon={ListFilter}
      message={`Showing the best ${MAX_RANKED_MATCH_COUNT}. For fewer, refine your search.`}
      action={{ label: 'Show all', onPress: () => onSortOrderChange('bibleOrder') }}
    />
  );
}
