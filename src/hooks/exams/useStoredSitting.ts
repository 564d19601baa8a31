import { queryOptions, useQuery } from '@tanstack/react-query';

import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import type { RenderedPaper } from '@/services/api/generated/types.gen';
import { downloadImages, readSitting } from '@/services/exams/attemptStorage';
import { listRichTextImages } from '@/utils/richText';

const IMAGE_RETRY_INTERVAL_MS = 5_000;
const DEVICE_QUERY = { networkMode: 'always', staleTime: 'static', gcTime: 0 } as const;

const listDistinctImages = ({ passages, questions }: RenderedPaper) => {
  const texts = [...passages, ...questions.flatMap(({ stem, choices }) => [stem, ...choices])];
  const images = texts.flatMap(listRichTextImages);
  return [...new Map(images.map(image => [image.fileId, image])).values()];
};

export const useStoredSittingQuery = (attemptId: string) => {
  const adapters = useAdapters();
  const { userId } = useMembership();

  return useQuery({
    ...DEVICE_QUERY,
    queryKey: ['storedSitting', attemptId],
    queryFn: () => readSitting(adapters, userId, attemptId),
  });
};

/** Keeps downloading the paper's images until the device has them all. Returns URIs by file id. */
export const useLocalImageUris = (attemptId: string, paper: RenderedPaper) => {
  const adapters = useAdapters();
  const { userId } = useMembership();

  const options = queryOptions({
    ...DEVICE_QUERY,
    queryKey: ['sittingImages', attemptId],
    queryFn: async () => {
      const images = listDistinctImages(paper);
      const uris = await downloadImages(adapters, { userId, attemptId }, images);
      return { uris, isComplete: Object.keys(uris).length === images.length };
    },
  });
  return useQuery({
    ...options,
    refetchInterval: ({ state }) => !state.data?.isComplete && IMAGE_RETRY_INTERVAL_MS,
  }).data?.uris;
};
