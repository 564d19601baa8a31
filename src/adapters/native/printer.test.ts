import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativePrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'printed' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    parentDirectory: 'cache/Print',
    move: jest.fn(),
  })),
}));

beforeEach(() => nativePrinter.sharePdf({ name: 'ปพ.6 ม.2/1', html: '', isLandscape: false }));

test('the phone’s font size does not scale the document', () => {
  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

test('the shared file is named after the document', () => {
  expect(shareAsync.mock.lastCall[0]).toBe('cache/Print/ปพ.6 ม.2-1.pdf');
});
