// ASCII only, because Thai text follows an address without a space. Closing punctuation is text.
const WEB_ADDRESS = /(\b(?:https?:\/\/|www\.)[\w\-.~:/?#@!$&*+,;=%]*[\w/=#-])/i;
// Thai mobile, Bangkok and provincial numbers after their 0 or +66, in their usual groupings.
const NATIONAL_NUMBER = [
  /[689]\d[- ]?\d{3}[- ]?\d{4}/,
  /[689][- ]\d{4}[- ]?\d{4}/,
  /-?2[- ]?\d{3}[- ]?\d{4}/,
  /[3-57]\d[- ]?\d{3}[- ]?\d{3}/,
]
  .map(pattern => pattern.source)
  .join('|');
// The lookarounds reject part of a longer code, such as an account or invoice number.
const PHONE_NUMBER = new RegExp(`(?<![\\w-])((?:0|\\+66[- ]?)(?:${NATIONAL_NUMBER}))(?!-?\\w)`);

export interface TextSegment {
  text: string;
  url?: string;
}

/** `pattern` has one capturing group, so `split` puts its matches at the odd indexes. */
const splitByPattern = (text: string, pattern: RegExp, buildUrl: (match: string) => string) =>
  text
    .split(pattern)
    .map((part, index): TextSegment =>
      index % 2 === 1 ? { text: part, url: buildUrl(part) } : { text: part }
    )
    .filter(segment => segment.text !== '');

const buildWebUrl = (address: string) => (/^www\./i.test(address) ? `https://${address}` : address);

const buildPhoneUrl = (phoneNumber: string) => `tel:${phoneNumber.replace(/[- ]/g, '')}`;

/** Splits `text` into plain runs, http(s) links and phone numbers. */
export const splitLinks = (text: string): TextSegment[] =>
  splitByPattern(text, WEB_ADDRESS, buildWebUrl).flatMap(segment =>
    segment.url ? segment : splitByPattern(segment.text, PHONE_NUMBER, buildPhoneUrl)
  );
