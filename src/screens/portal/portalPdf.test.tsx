import { onlineManager } from '@tanstack/react-query';
import { createFakeAdapters } from '@test/fakeServices';
import { buildId, currentPerson, school } from '@test/fixtures/organisations';
import { calendarLink } from '@test/fixtures/portal';
import { renderScreen } from '@test/renderScreen';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { PortalItemScreen } from './PortalItemScreen';

const mediaFile = {
  id: buildId(801),
  orgId: school.id,
  ownerId: currentPerson.id,
  name: 'plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 100,
  width: null,
  height: null,
  uploadedAt: '2027-01-08T02:00:00Z',
  url: '/files/plan',
  thumbnailUrl: null,
};
const linkedPdf = { ...calendarLink, kind: 'media', mediaType: 'pdf' };
const uploadedPdf = { ...linkedPdf, url: null, host: null, mediaFile };

const setOnline = (isOnline: boolean) => act(async () => onlineManager.setOnline(isOnline));

/** The connection is lost during the first download. */
const renderInterruptedPdf = async item => {
  const adapters = createFakeAdapters({ PdfView: () => <View testID="pdf" /> });
  adapters.fileStore.downloadFile.mockImplementationOnce(async () => {
    onlineManager.setOnline(false);
    throw new Error('network error');
  });
  const { queryClient } = await renderScreen(PortalItemScreen, {
    adapters,
    params: { itemId: item.id },
    routes: {
      'GET /portal': { sections: [], items: [item] },
      'POST /portal/items/:id/opens': undefined,
    },
  });
  await screen.findByRole('heading', { name: /offline|Couldn’t load/ });
  return { queryClient, downloadFile: adapters.fileStore.downloadFile };
};

afterEach(() => setOnline(true));

test.each([
  ['an uploaded', uploadedPdf],
  ['a linked', linkedPdf],
])('%s PDF that failed offline loads on reconnecting', async (_, item) => {
  await renderInterruptedPdf(item);

  await setOnline(true);

  expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
});

test('a loaded PDF is not downloaded again after a write', async () => {
  const { queryClient, downloadFile } = await renderInterruptedPdf(linkedPdf);
  await setOnline(true);
  await screen.findByTestId('pdf');
  downloadFile.mockClear();

  await act(() => queryClient.invalidateQueries());

  expect(downloadFile).not.toHaveBeenCalled();
});
