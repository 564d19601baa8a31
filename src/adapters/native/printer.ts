import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { CoreAdapters } from '@/adapters/core';
import { toSafeFileName } from '@/utils/files';

const A4_SHORT_SIDE_POINTS = 595;
const A4_LONG_SIDE_POINTS = 842;
const MARGIN_POINTS = 36;

export const nativePrinter: CoreAdapters['printer'] = {
  sharePdf: async ({ name, html, isLandscape }) => {
    const { uri } = await printToFileAsync({
      html,
      width: isLandscape ? A4_LONG_SIDE_POINTS : A4_SHORT_SIDE_POINTS,
      height: isLandscape ? A4_SHORT_SIDE_POINTS : A4_LONG_SIDE_POINTS,
      // iOS takes its margins from here, and Android from the document's @page rule.
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
      // Android's web view would apply the phone's font size, and change the page layout.
      textZoom: 100,
    });
    const printedFile = new File(uri);
    const namedFile = new File(printedFile.parentDirectory, toSafeFileName(`${name}.pdf`));
    await printedFile.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
