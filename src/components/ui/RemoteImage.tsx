import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useAdapters } from '@/hooks/app/useServices';
import { getAuthHeaders } from '@/services/api/httpClient';

/** `url` is a signed file URL from the API. The cache key is the file and size, not the signature. */
const buildImageSource = (apiUrl: string, url: string) => ({
  uri: apiUrl + url,
  headers: getAuthHeaders(),
  cacheKey: url.replace(/membershipId=[\w-]+&signature=\w+/, ''),
});

export const RemoteImage = ({ url, ...props }: Omit<ImageProps, 'source'> & { url: string }) => {
  const { apiUrl } = useAdapters();
  const source = useMemo(() => buildImageSource(apiUrl, url), [apiUrl, url]);

  return <Image source={source} recyclingKey={url} cachePolicy="memory-disk" {...props} />;
};
