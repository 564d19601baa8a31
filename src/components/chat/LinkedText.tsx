import { Linking, StyleSheet, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { splitLinks } from '@/utils/textLinks';

/** Users' plain text, with its web addresses tappable. */
export const LinkedText = ({ text, ...props }: Omit<TextProps, 'children'> & { text: string }) => (
  <Text {...props}>
    {splitLinks(text).map(({ text: segment, url }, index) =>
      url ? (
        <NativeText
          key={index}
          role="link"
          onPress={() => Linking.openURL(url)}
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
