import { pressButton } from '@test/actions';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import { FileViewerScreen } from './FileViewerScreen';

const buildFile = name => ({ id: name, name, mime: 'application/pdf', sizeBytes: 1, url: '/file' });

test('Next opens the following file', async () => {
  const files = [buildFile('first.pdf'), buildFile('second.pdf')];
  await renderScreen(FileViewerScreen, { params: { files } });

  await pressButton('Next');

  expect(await screen.findByRole('heading', { name: 'second.pdf' })).toBeOnTheScreen();
});
