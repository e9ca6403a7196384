import { useMemo } from 'react';

import { useSetting } from '../../../data/settings/settings-queries';

export interface ReaderTypography {
  fontSize: number;
  lineHeight: number;
}

/** Returns a text style whose identity changes only with the text size or the line spacing. */
export function useReaderTypography(): ReaderTypography {
  const fontSize = useSetting('fontSize');
  const lineSpacing = useSetting('lineSpacing');
  return useMemo(() => ({ fontSize, lineHeight: Math.round(fontSize * lineSpacing) }), [fontSize, lineSpacing]);
}
