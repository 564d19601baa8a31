import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/adapters/core';

export const NativePdfView = ({ uri, onError }: PdfViewProps) => (
  <Pdf source={{ uri }} onError={onError} trustAllCerts={false} style={styles.view} />
);

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
