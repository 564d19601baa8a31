import { StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { openExternalLink } from '@/services/externalLinks';
import { splitLinks } from '@/utils/textLinks';

/** Users' plain text, with its web addresses and phone numbers tappable. */
export const LinkedText = ({ text, ...props }: Omit<TextProps, 'children'> & { text: string }) => (
  <Text {...props}>
    {splitLinks(text).map(({ text: segment, url }, index) =>
      url ? (
        <NativeText
          key={index}
          role="link"
          onPress={() => openExternalLink(url)}
          style={styles.link}
        >
          {segment}
        </NativeText>
      ) : (
        segment
      )
    )}
  </Text>
);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
