import { useState } from 'react';

import type { LocalFile } from '@/adapters/files';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { previewPastedScores } from '@/services/api/generated/sdk.gen';
import { zScoreImportPreview } from '@/services/api/generated/zod.gen';
import { postFile } from '@/services/fileTransfers';

/** Import targets, besides an item's id. */
export const HEADER_TARGET = 'headers';
export const TERM_SCORE_TARGET = 'termScore';

export interface ScoreImportInput {
  target: string;
  source: 'paste' | 'file';
  text: string;
  file: LocalFile | null;
}

/** The import form's input and its preview. A change to the input drops the preview. */
export const useScoreImport = (classId: string, initialTarget: string) => {
  const adapters = useAdapters();
  const { orgId } = useMembership();
  const [input, setInput] = useState<ScoreImportInput>({
    target: initialTarget,
    source: initialTarget === HEADER_TARGET ? 'file' : 'paste',
    text: '',
    file: null,
  });
  const [inputError, setInputError] = useState<string>();

  const previewRequest = useApiMutation({
    invalidatesQueries: false,
    showRefusal: (_, message) => {
      setInputError(message);
      return true;
    },
    mutationFn: async ({ target, source, text, file }: ScoreImportInput) => {
      const isTermScore = target === TERM_SCORE_TARGET;
      const itemId = isTermScore || target === HEADER_TARGET ? null : target;
      if (source === 'file' && file) {
        const query = itemId ? `itemId=${itemId}` : `isTermScore=${isTermScore}`;
        const path = `/orgs/${orgId}/classes/${classId}/gradebook/import-previews/file?${query}`;
        return postFile(adapters, { path, file, responseSchema: zScoreImportPreview });
      }
      const request = { path: { orgId, classId }, body: { itemId, isTermScore, text } };
      return (await previewPastedScores({ ...request, throwOnError: true })).data;
    },
  });

  const updateInput = (changes: Partial<ScoreImportInput>) => {
    setInput(current => ({ ...current, ...changes }));
    setInputError(undefined);
    previewRequest.reset();
  };

  return {
    input,
    inputError,
    updateInput,
    hasContent: input.source === 'file' ? !!input.file : !!input.text.trim(),
    preview: previewRequest.data,
    isPreviewing: previewRequest.isPending,
    requestPreview: () => previewRequest.mutate(input),
  };
};
