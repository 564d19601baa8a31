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

export const initialiseI18n = (language: string) =>
  registerPlugin(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: { ...en }, th: { ...th } },
    // The text goes to native views, and PDFs escape it in their own templates.
    interpolation: { escapeValue: false },
  });

/** Each domain translates its own codes, under `errors` in its namespace. */
export const translateErrorCode = (code: string, params: Record<string, string> = {}): string =>
  t(`errors.${code}` as 'errors.network', { ns: NAMESPACES as ['common'], replace: params });
