import { replaceThaiDigits } from '@/utils/text';

/** Mirrors the server's `fold_for_search`, for the searches that must also work offline. */
export const foldForSearch = (text: string) =>
  replaceThaiDigits(text)
    .replace(/\u200b/g, '')
    .replace(/เเ/g, 'แ')
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33')
    .replace(/\u0e33([\u0e48-\u0e4b])/g, '$1\u0e33')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
