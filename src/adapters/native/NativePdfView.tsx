import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/adapters/core';

export const NativePdfView = ({ uri, onError, onLinkPress }: PdfViewProps) => (
  <Pdf
    source={{ uri }}
    onError={onError}
    onPressLink={onLinkPress}
    trustAllCerts={false}
    style={styles.view}
  />
);

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
