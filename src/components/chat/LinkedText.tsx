import { t } from 'i18next';
import { Linking, StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { showToast } from '@/store/feedback';
import { splitLinks } from '@/utils/textLinks';

/** A tablet without a dialler rejects a `tel:` URL. */
const openLink = (url: string) =>
  Linking.openURL(url).catch(() => showToast({ kind: 'error', message: t('chat:cannotOpenLink') }));

/** Users' plain text, with its web addresses and phone numbers tappable. */
export const LinkedText = ({ text, ...props }: Omit<TextProps, 'children'> & { text: string }) => (
  <Text {...props}>
    {splitLinks(text).map(({ text: segment, url }, index) =>
      url ? (
        <NativeText key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
          {segment}
        </NativeText>
      ) : (
        segment
      )
    )}
  </Text>
);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
