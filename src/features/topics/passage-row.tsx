import type { ReactElement } from 'react';

import type { PassagePreview } from '../../domain/passage-preview';
import { PassagePreviewText } from '../../ui/passage-preview-text';
import { ReferenceRow } from '../../ui/reference-row';
import { AddToLessonButton } from '../lessons';

/** A passage that opens the Reader and can be added to a lesson. */
export function PassageRow({ passage }: { passage: PassagePreview }): ReactElement {
  const { range } = passage;
  return (
    <ReferenceRow range={range} renderAction={(style) => <AddToLessonButton ranges={[range]} style={style} />}>
      <PassagePreviewText passage={passage} />
    </ReferenceRow>
  );
}
