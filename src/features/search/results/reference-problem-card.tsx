import type { ReactElement } from 'react';

import { ReferenceCard, type ReferenceCardProps } from './reference-card';
import { getBook } from '../../../domain/books';
import { formatChapterReference, formatVerseReference } from '../../../domain/reference-format';
import { formatReferenceProblem, type ReferenceProblem } from '../../../domain/reference-parser';
import { buildChapterPath, buildVersePath } from '../../../domain/routes';
import { AppText } from '../../../ui/app-text';

/** Explains why a reference has no text, and opens the nearest location that exists. */
export function ReferenceProblemCard({ problem }: { problem: ReferenceProblem }): ReactElement {
  return (
    <ReferenceCard {...getCardProps(problem)}>
      <AppText variant="secondary">{formatReferenceProblem(problem)}</AppText>
    </ReferenceCard>
  );
}

function getCardProps(problem: ReferenceProblem): ReferenceCardProps {
  switch (problem.kind) {
    case 'chapterOutOfRange':
      return { title: getBook(problem.bookId).name, linkLabel: 'Choose a chapter', path: `/book/${problem.bookId}` };
    case 'verseOutOfRange':
      return { title: formatChapterReference(problem), linkLabel: 'Read the chapter', path: buildChapterPath(problem) };
    case 'omittedVerse':
      return {
        title: formatVerseReference(problem.verseId),
        linkLabel: 'Read in context',
        path: buildVersePath(problem.verseId),
      };
  }
}
