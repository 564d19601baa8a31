import type { CoreAdapters } from '@/adapters/core';
import type { TemporaryFile } from '@/adapters/files';

import { browserFileStore, saveToDownloads } from './fileStore';
import { BrowserDateTimePicker, BrowserPdfView, BrowserVideoPlayer } from './views';

const pickFiles = (accept: string, multiple: boolean) =>
  new Promise<TemporaryFile[]>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mime: file.type || 'application/octet-stream',
          sizeBytes: file.size,
        }))
      );
    input.click();
  });

const subscribeToEvents = (eventNames: string[], report: () => void) => {
  report();
  eventNames.forEach(name => addEventListener(name, report));
  return () => eventNames.forEach(name => removeEventListener(name, report));
};

export const createBrowserCoreAdapters = (apiUrl: string): CoreAdapters => ({
  apiUrl,
  secureStore: {
    getItem: async key => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    deleteItem: async key => localStorage.removeItem(`secure:${key}`),
  },
  crashReporter: { recordError: console.warn },
  connectivity: {
    subscribe: listener =>
      subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
  },
  deepLinks: {
    // `#classes/<id>` stands in for `rabiang://classes/<id>`.
    subscribe: listener =>
      subscribeToEvents(['hashchange'], () => {
        const path = location.hash.slice(1);
        history.replaceState(null, '', location.pathname);
        if (path) listener(path);
      }),
  },
  system: {
    openSettings: async () => alert('On a phone, this opens the app’s settings.'),
    // A page cannot style the browser's own keyboard and dialogs.
    setTheme: () => undefined,
    shareText: text => navigator.clipboard.writeText(text),
  },
  fileStore: browserFileStore,
  filePicker: {
    pickDocuments: ({ mimes = [], isMultiple }) => pickFiles(mimes.join(), isMultiple),
    pickPhotos: ({ isMultiple }) => pickFiles('image/*', isMultiple),
    pickVideo: () => pickFiles('video/*', false),
    takePhoto: () => pickFiles('image/*', false),
  },
  printer: {
    // A page cannot write a PDF, so this saves the HTML that a phone would print.
    sharePdf: async ({ name, html }) =>
      saveToDownloads(`${name}.html`, new Blob([html], { type: 'text/html' })),
  },
  dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
  PdfView: BrowserPdfView,
  VideoPlayer: BrowserVideoPlayer,
});
