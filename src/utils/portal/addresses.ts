import knownApps from './knownApps.json';

export type NavigationAction = 'load' | 'openExternally' | 'confirmApp' | 'refuse';

const CONTACT_SCHEMES = ['tel', 'mailto', 'sms'];
// The app's own scheme is here so that a page cannot drive the app.
const REFUSED_SCHEMES = [
  'javascript',
  'vbscript',
  'data',
  'blob',
  'about',
  'file',
  'content',
  'intent',
  'android-app',
  'rabiang',
];
const MEDIA_EXTENSIONS = {
  video: ['mp4', 'm4v', 'mov', 'webm', 'm3u8'],
  audio: ['mp3', 'm4a', 'aac', 'wav', 'ogg'],
  image: ['jpg', 'jpeg', 'png', 'webp', 'gif'],
  pdf: ['pdf'],
};

export const getScheme = (url: string) => /^([a-z][a-z0-9+.-]*):/i.exec(url)?.[1]?.toLowerCase();

export const isWebUrl = (url: string) => /^https?:\/\//i.test(url);

/** The host of a web URL, without any user name that could pose as one. */
export const getHost = (url: string) =>
  /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]*)/i.exec(url)?.[1] ?? '';

/** What the in-app browser does when a page navigates to `url`. */
export const getNavigationAction = (url: string, isTopFrame: boolean): NavigationAction => {
  const scheme = getScheme(url);
  if (isWebUrl(url) || url === 'about:blank') return 'load';
  // Pages build their own frames from these.
  if (!isTopFrame) return url === 'about:srcdoc' || scheme === 'blob' ? 'load' : 'refuse';
  if (!scheme || REFUSED_SCHEMES.includes(scheme)) return 'refuse';
  return CONTACT_SCHEMES.includes(scheme) ? 'openExternally' : 'confirmApp';
};

export const isKnownAppUrl = (url: string) => knownApps.some(app => app.scheme === getScheme(url));

export const guessMediaType = (url: string) => {
  const extension = /\.(\w+)\s*(?:[?#].*)?$/.exec(url)?.[1]?.toLowerCase() ?? '';
  const mediaTypes = Object.keys(MEDIA_EXTENSIONS) as (keyof typeof MEDIA_EXTENSIONS)[];
  return mediaTypes.find(mediaType => MEDIA_EXTENSIONS[mediaType].includes(extension));
};
