import { useMembership } from '@/hooks/app/useMembership';
import { client } from '@/services/api/generated/client.gen';
import type { Letterhead } from '@/services/pdf/schoolDocument';

const fetchDataUrl = async (url: string) => {
  const { data, headers } = await client.get<{ 200: ArrayBuffer }, unknown, true>({
    url,
    responseType: 'arraybuffer',
    security: [{ scheme: 'bearer', type: 'http' }],
    throwOnError: true,
  });
  const binary = Array.from(new Uint8Array(data), byte => String.fromCharCode(byte)).join('');
  return `data:${String(headers['content-type'])};base64,${btoa(binary)}`;
};

/** The logo is embedded, because the printer has no token. Offline, the document has no logo. */
export const useLetterheadLoader = () => {
  const { name, logoUrl } = useMembership().organisation;

  return async function loadLetterhead(): Promise<Letterhead> {
    const logoDataUrl = logoUrl ? await fetchDataUrl(logoUrl).catch(() => null) : null;
    return { schoolName: name, logoDataUrl };
  };
};
