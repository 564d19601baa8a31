// ASCII only, because Thai text follows an address without a space. Closing punctuation is text.
const WEB_ADDRESS = /(\b(?:https?:\/\/|www\.)[\w\-.~:/?#@!$&*+,;=%]*[\w/=#-])/i;

export interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain runs and http(s) links. */
export const splitLinks = (text: string): TextSegment[] =>
  text
    .split(WEB_ADDRESS)
    .map((part, index) => {
      const isLink = index % 2 === 1;
      if (!isLink) return { text: part };
      return { text: part, url: /^www\./i.test(part) ? `https://${part}` : part };
    })
    .filter(segment => segment.text !== '');
