import { t } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '@/store/feedback';

const WEB_URL = /^https?:\/\//i;

/** Shows an error when no app handles `url`, such as `tel:` on a tablet without a dialler. */
export const openExternalLink = async (url: string) => {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ kind: 'error', message: t('cannotOpenLink') });
  }
};

/** For a link in an uploaded document, whose scheme nothing has validated. Opens http(s) only. */
export const openWebLink = async (url: string) => {
  if (WEB_URL.test(url)) await openExternalLink(url);
};
