import { queryOptions } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { previewRichText } from '@/services/api/generated/sdk.gen';
import type { RichText } from '@/services/api/generated/types.gen';
import { listRichTextImages } from '@/utils/richText';

export const useRichTextPreviewQuery = (markdown: string, savedContent?: RichText) => {
  const { orgId } = useMembership();
  const imageUrls = savedContent ? listRichTextImages(savedContent).map(image => image.url) : [];
  const request = { path: { orgId }, body: { markdown, imageUrls } };

  const options = queryOptions({
    queryKey: ['richTextPreview', request],
    queryFn: async ({ signal }) =>
      (await previewRichText({ ...request, signal, throwOnError: true })).data,
    staleTime: 'static',
    gcTime: 0,
  });
  return useApiQuery(options);
};
