import { Linking } from 'react-native';

import { initialiseI18n } from '@/i18n';
import { useFeedbackStore } from '@/store/feedback';

import { openExternalLink, openWebLink } from './externalLinks';

beforeEach(() => Linking.openURL.mockReset());

test('a URL that no app handles shows an error', async () => {
  await initialiseI18n('en');
  Linking.openURL.mockRejectedValue(new Error('No activity handles this URL'));

  await openExternalLink('tel:021234567');

  expect(useFeedbackStore.getState().toast?.message).toBe('This device can’t open that');
});

test.each(['http://example.com/', 'HTTPS://example.com/a?b=c'])(
  'openWebLink opens %s',
  async url => {
    await openWebLink(url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  }
);

test.each(['tel:021234567', 'rabiang://people?next=https://example.com', 'chapter-2.pdf'])(
  'openWebLink ignores %s',
  async url => {
    await openWebLink(url);

    expect(Linking.openURL).not.toHaveBeenCalled();
  }
);
