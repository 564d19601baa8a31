import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { createFakeAdapters } from '@test/fakeServices';
import { buildId, buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { LibraryCategoryFormScreen } from './LibraryCategoryFormScreen';
import { LibraryCategoryScreen } from './LibraryCategoryScreen';
import { LibraryDocumentFormScreen } from './LibraryDocumentFormScreen';
import { LibraryDocumentScreen } from './LibraryDocumentScreen';
import { LibrarySavedScreen } from './LibrarySavedScreen';
import { LibraryScreen } from './LibraryScreen';

const category = {
  id: buildId(810),
  name: 'Manuals',
  icon: 'book',
  tone: 'amber',
  documentCount: 1,
};
const article = {
  id: buildId(811),
  kind: 'article',
  title: 'Sick leave',
  categoryId: category.id,
  category: category.name,
  updatedAt: '2027-01-04T02:00:00Z',
  revision: 1,
  file: null,
  body: '',
  content: { blocks: [] },
};
const listItem = {
  ...article,
  sizeBytes: null,
  titleParts: [{ text: article.title, isMatch: false }],
  excerptParts: [],
};

const renderLibrary = (Screen, params = {}, routes = {}) =>
  renderScreen(Screen, {
    params,
    routes: {
      'GET /library/categories': [category],
      'GET /library/documents': buildPage([listItem]),
      ...routes,
    },
  });

const refuseWith = (status, code, field) => () => {
  throw createRefusal(status, code, field);
};

test('a member sees documents and cannot add one', async () => {
  await renderLibrary(LibraryScreen);

  expect(await screen.findByText('Sick leave')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a document' })).toBeNull();
});

test('pulling the list shows a category that a colleague added', async () => {
  const listCategories = jest
    .fn(() => [category, { ...category, id: buildId(812), name: 'Rules' }])
    .mockReturnValueOnce([category]);
  await renderLibrary(LibraryScreen, {}, { 'GET /library/categories': listCategories });
  await screen.findByText('Sick leave');

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Rules')).toBeOnTheScreen();
});

test('categories that failed to load are fetched again by Retry', async () => {
  const listCategories = jest.fn(() => [category]).mockRejectedValueOnce(new Error('timeout'));
  await renderLibrary(LibraryScreen, {}, { 'GET /library/categories': listCategories });

  await pressButton('Retry');

  expect(await screen.findByText('1 document')).toBeOnTheScreen();
});

test('a category that was deleted says so', async () => {
  await renderLibrary(LibraryCategoryScreen, { categoryId: buildId(819) });

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});

test('deleting the only category says what to do with its documents', async () => {
  await renderScreen(LibraryCategoryScreen, {
    params: { categoryId: category.id },
    organisation: { role: 'editor', permissions: ['manageLibrary'] },
    routes: {
      'GET /library/categories': [category],
      'GET /library/documents': buildPage([listItem]),
    },
  });
  await pressButton('More');

  await pressButton('Delete the category');

  expect(await screen.findByText(/add another category to move them to/)).toBeOnTheScreen();
});

test('an opened article is then listed as saved', async () => {
  const { adapters } = await renderLibrary(
    LibraryDocumentScreen,
    { documentId: article.id },
    { 'GET /library/documents/:id': article }
  );
  await waitFor(() => expect(adapters.fileStore.writeFile).toHaveBeenCalled());
  screen.unmount();

  await renderLibrary(LibrarySavedScreen);

  expect(await screen.findByText('Sick leave')).toBeOnTheScreen();
});

describe('a saved article whose refresh fails', () => {
  const renderSavedCopy = async () => {
    const adapters = createFakeAdapters();
    adapters.fileStore.getSize = jest.fn(async () => 1);
    adapters.fileStore.readText = jest.fn(async () => JSON.stringify(article));
    await renderScreen(LibraryDocumentScreen, { params: { documentId: article.id }, adapters });
    await screen.findByText('Sick leave');
  };

  test('offers Retry', async () => {
    await renderSavedCopy();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('names no fetch time', async () => {
    await renderSavedCopy();

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText(/^Last updated/)).toBeNull();
  });
});

test('the copy of a document that the server no longer has is erased', async () => {
  const routes = { 'GET /library/documents/:id': refuseWith(404, 'not_found') };

  const { adapters } = await renderLibrary(
    LibraryDocumentScreen,
    { documentId: article.id },
    routes
  );

  await waitFor(() =>
    expect(adapters.fileStore.deleteDirectory).toHaveBeenCalledWith(
      expect.stringContaining(article.id)
    )
  );
});

test('a missing PDF is reported at its field', async () => {
  const routes = { 'POST /library/documents': refuseWith(422, 'library_pdf_required', 'fileId') };
  await renderLibrary(LibraryDocumentFormScreen, { kind: 'pdf', categoryId: category.id }, routes);

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Handbook');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Choose a PDF file')).toBeOnTheScreen();
});

test('a category name that is taken keeps what was typed', async () => {
  const routes = {
    'POST /library/categories': refuseWith(409, 'library_category_name_taken', 'name'),
  };
  await renderLibrary(LibraryCategoryFormScreen, {}, routes);

  fireEvent.changeText(await screen.findByLabelText('Category name'), 'Manuals');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('There’s already a category with this name')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Manuals')).toBeOnTheScreen();
});

test('a document without a category asks for a choice', async () => {
  const categories = [category, { ...category, id: buildId(812), name: 'Rules' }];
  await renderLibrary(
    LibraryDocumentFormScreen,
    { kind: 'pdf' },
    { 'GET /library/categories': categories }
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Choose a category')).toBeOnTheScreen();
});

test('a category that the server says is gone leaves the form', async () => {
  const listCategories = jest
    .fn(() => [{ ...category, id: buildId(812), name: 'Rules' }])
    .mockReturnValueOnce([category]);
  const routes = {
    'GET /library/categories': listCategories,
    'POST /library/documents': refuseWith(409, 'library_category_gone', 'categoryId'),
  };
  await renderLibrary(LibraryDocumentFormScreen, { kind: 'pdf', categoryId: category.id }, routes);
  await screen.findByText('Manuals');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Handbook');

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Manuals')).toBeNull());
});
