import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/actions';
import { lessonSummary, workspaceOverview } from '@test/fixtures/content';
import { buildId, buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ContentItemEditorScreen } from './ContentItemEditorScreen';
import { ContentReportsScreen } from './ContentReportsScreen';
import { ContentUnitOrderScreen } from './ContentUnitOrderScreen';
import { ContentWorkspaceScreen } from './ContentWorkspaceScreen';

const params = { itemId: lessonSummary.id };
const draftItem = { ...lessonSummary, status: 'draft', allowedActions: ['publish', 'delete'] };
const baseRoutes = {
  'GET /curriculum-standards': [],
  'GET /content-workspace': workspaceOverview,
};

const renderWithRoutes = (Screen, routes, options = {}) =>
  renderScreen(Screen, { params, ...options, routes: { ...baseRoutes, ...routes } });

beforeEach(() => AsyncStorage.clear());

test('the workspace tells an unapproved publisher who sees its lessons', async () => {
  await renderWithRoutes(ContentWorkspaceScreen, { 'GET /content-items': buildPage([draftItem]) });

  expect(await screen.findByText('Your school only')).toBeOnTheScreen();
});

test('a video over the limit is refused before any upload', async () => {
  const { adapters } = await renderWithRoutes(
    ContentItemEditorScreen,
    {},
    { params: { ...params, newKind: 'video' } }
  );
  adapters.filePicker.pickDocuments.mockResolvedValue([
    { uri: 'file:///long.mp4', name: 'long.mp4', mime: 'video/mp4', sizeBytes: 105_000_000 },
  ]);

  await pressButton('Files');

  expect(await screen.findByText('Files can be up to 100 MB')).toBeOnTheScreen();
  expect(adapters.fileStore.uploadFile).not.toHaveBeenCalled();
});

test('moving a lesson sends its new index', async () => {
  const { calls } = await renderWithRoutes(ContentUnitOrderScreen, {
    'GET /content-items/:itemId/unit': [draftItem, { ...draftItem, id: buildId(502), title: 'B' }],
    'POST /content-items/:itemId/move': undefined,
  });

  fireEvent(await screen.findByLabelText('Reorder B'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(() => expect(calls.map(call => call.body)).toContainEqual({ index: 0 }));
});

test('a report shows its reason', async () => {
  const report = {
    id: buildId(520),
    itemId: lessonSummary.id,
    itemTitle: lessonSummary.title,
    reason: 'copyright',
    note: '',
    createdAt: '2027-01-11T02:00:00Z',
  };
  await renderWithRoutes(ContentReportsScreen, { 'GET /content-reports': buildPage([report]) });

  expect(await screen.findByText('It breaks copyright')).toBeOnTheScreen();
});
