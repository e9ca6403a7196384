import type { ReactElement } from 'react';

import { BookOption } from './book-option';
import { BOOKS, TESTAMENT_NAMES, type Testament } from '../../../domain/books';
import type { SearchFilter } from '../../../domain/search/search-request';
import { countFilteredMatches } from '../../../domain/search-filter';
import { ListGroup } from '../../../ui/list-group';
import { SectionHeader } from '../../../ui/section-header';
import { Sheet } from '../../../ui/sheet';
import { TESTAMENT_COLORS } from '../testament-colors';

interface BookPickerSheetProps {
  filter: SearchFilter;
  /** The matches in each book, at index `bookId - 1`. Empty when there is no search. */
  bookCounts: readonly number[];
  onFilterChange: (filter: SearchFilter) => void;
  onClose: () => void;
}

/** Lists the books that have matches, with their counts, or every book when none has. */
export function BookPickerSheet({ filter, bookCounts, onFilterChange, onClose }: BookPickerSheetProps): ReactElement {
  const maxCount = Math.max(0, ...bookCounts);
  const hasMatches = maxCount > 0;
  const allBooksFilter: SearchFilter = { testament: filter.testament, bookId: null };
  const countedBooks = BOOKS.map((book) => ({ ...book, matchCount: bookCounts[book.id - 1] ?? 0 }));
  const listedBooks = countedBooks.filter((book) => !hasMatches || book.matchCount > 0 || book.id === filter.bookId);

  function selectFilter(nextFilter: SearchFilter): void {
    onClose();
    onFilterChange(nextFilter);
  }

  function renderTestament(testament: Testament): ReactElement | null {
    const books = listedBooks.filter((book) => book.testament === testament);
    if (books.length === 0) return null;
    return (
      <>
        <SectionHeader title={TESTAMENT_NAMES[testament]} />
        <ListGroup>
          {books.map(({ id, name, matchCount }) => (
            <BookOption
              key={id}
              title={name}
              matchCount={hasMatches ? matchCount : null}
              bar={matchCount > 0 ? { fraction: matchCount / maxCount, color: TESTAMENT_COLORS[testament] } : undefined}
              isSelected={id === filter.bookId}
              // The testament is reset, so that a query in one book has one entry in the recent searches.
              onPress={() => selectFilter({ testament: 'ALL', bookId: id })}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Sheet title="Search in" onClose={onClose}>
      <ListGroup>
        <BookOption
          title={filter.testament === 'ALL' ? 'All books' : `All ${TESTAMENT_NAMES[filter.testament]} books`}
          matchCount={hasMatches ? countFilteredMatches(bookCounts, allBooksFilter) : null}
          isSelected={filter.bookId === null}
          onPress={() => selectFilter(allBooksFilter)}
        />
      </ListGroup>
      {renderTestament('OT')}
      {renderTestament('NT')}
    </Sheet>
  );
}
