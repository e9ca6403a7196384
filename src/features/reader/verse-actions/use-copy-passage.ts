import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { formatClipboardText } from '../../../domain/reader/clipboard-text';
import type { TranslationPassage } from '../../../domain/translation-passage';
import { useServices } from '../../../services/services-context';
import { useShowToast } from '../../../ui/toast';

export function useCopyPassage(): UseMutationResult<void, Error, TranslationPassage> {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (passage) => clipboard.copyText(formatClipboardText(passage)),
    onSuccess: (_result, { reference }) => showToast({ message: `Copied ${reference}` }),
    meta: { failureSummary: 'Couldn’t copy the text.' },
  });
}
