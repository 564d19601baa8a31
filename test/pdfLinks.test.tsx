import { fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfView } from '@/adapters/native/NativePdfView';

jest.mock('react-native-pdf', () => () => null);

test('a pressed link in a PDF is reported with its URL', () => {
  const onLinkPress = jest.fn();
  render(<NativePdfView uri="file:///a.pdf" onError={jest.fn()} onLinkPress={onLinkPress} />);

  fireEvent(screen.UNSAFE_getByType(Pdf), 'pressLink', 'https://example.com/');

  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/');
});
