import { t, use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as th from './th';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const NAMESPACES = Object.keys(en);

const lowercaseFirst = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);

export const initialiseI18n = async (language: string) => {
  const i18n = registerPlugin(initReactI18next);
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: { ...en }, th: { ...th } },
    // The text goes to native views, and PDFs escape it in their own templates.
    interpolation: { escapeValue: false },
  });
  // `{{time, midPhrase}}` turns "Tomorrow 09:00" into "tomorrow 09:00". A date starts with a digit.
  i18n.services.formatter?.add('midPhrase', lowercaseFirst);
};

/** Each domain translates its own codes, under `errors` in its namespace. */
export const translateErrorCode = (code: string, params: Record<string, string> = {}): string =>
  t(`errors.${code}` as 'errors.network', { ns: NAMESPACES as ['common'], replace: params });
