import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { pressButton } from '@test/actions';
import { createFakeRealtime } from '@test/fakeServices';
import { buildMessage, group, mali } from '@test/fixtures/chat';
import { buildId, buildPage, currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ChatOverlay } from '@/components/chat/ChatOverlay';
import * as messageListModule from '@/components/chat/MessageList';
import { Button } from '@/components/ui';
import { RefusalError } from '@/services/api/errors';
import { setOnlineIds } from '@/store/presence';

import { AddChatMembersScreen } from './AddChatMembersScreen';
import { ChatListScreen } from './ChatListScreen';
import { ConversationInfoScreen } from './ConversationInfoScreen';
import { ConversationScreen } from './ConversationScreen';
import { MessageContextScreen } from './MessageContextScreen';
import { MessageSearchScreen } from './MessageSearchScreen';
import { NewChatScreen } from './NewChatScreen';
import { SharedFilesScreen } from './SharedFilesScreen';

const ConversationWithOverlay = props => (
  <>
    <ConversationScreen {...props} />
    <ChatOverlay />
  </>
);

/** `messages` is the server's history, newest first. A test may add to it. */
const renderInGroup = (Screen, messages = [buildMessage(1)], conversation = group) => {
  const realtime = createFakeRealtime();
  realtime.sendEvent.mockResolvedValue({ userIds: [] });
  return renderScreen(Screen, {
    realtime,
    params: { conversationId: group.id, sequence: 1 },
    routes: {
      'GET /conversations/:id': conversation,
      'GET /conversations/:id/messages': () => buildPage([...messages]),
      'PUT /conversations/:id/read': undefined,
      'GET /members': buildPage([{ ...mali, homeroom: null, rollNumber: null }]),
    },
  });
};

afterEach(() => jest.restoreAllMocks());

test('the chats list shows the unread count', async () => {
  const routes = { 'GET /conversations': buildPage([{ ...group, unreadCount: 100 }]) };
  await renderScreen(ChatListScreen, { routes });

  expect(await screen.findByText('99+')).toBeOnTheScreen();
});

test('typing, by the user or another member, does not re-render the message list', async () => {
  const renderList = jest.spyOn(messageListModule, 'MessageList');
  const { realtime } = await renderInGroup(ConversationScreen);
  await screen.findByText('m1');
  const renderCount = renderList.mock.calls.length;

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  const typing = { conversationId: group.id, userId: mali.id, displayName: mali.displayName };
  act(() => realtime.receiveEvent('typing', typing));

  expect(await screen.findByText('Mali is typing…')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderList).toHaveBeenCalledTimes(renderCount);
});

test('a gap in the sequence fetches the missed message', async () => {
  const messages = [buildMessage(1)];
  const { realtime } = await renderInGroup(ConversationWithOverlay, messages);
  await screen.findByText('m1');
  messages.unshift(buildMessage(3), buildMessage(2));

  const event = { conversationId: group.id, message: buildMessage(3) };
  act(() => realtime.receiveEvent('message:new', event));

  expect(await screen.findByText('m2')).toBeOnTheScreen();
});

test('a repeated event shows its message once', async () => {
  const { realtime } = await renderInGroup(ConversationWithOverlay, [buildMessage(1)]);
  await screen.findByText('m1');

  for (const sequence of [1, 2]) {
    const event = { conversationId: group.id, message: buildMessage(sequence) };
    act(() => realtime.receiveEvent('message:new', event));
  }

  await screen.findByText('m2');
  expect(screen.getAllByText('m1')).toHaveLength(1);
});

test('over-long text stays in the composer and cannot be sent', async () => {
  await renderInGroup(ConversationScreen);

  fireEvent.changeText(await screen.findByLabelText('Message'), 'x'.repeat(5_001));

  expect(screen.getByText('Use at most 5000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the empty composer grows with the system’s text size', async () => {
  const window = { ...Dimensions.get('window'), fontScale: 1.5 };
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);

  await renderInGroup(ConversationScreen);

  expect(await screen.findByLabelText('Message')).toHaveStyle({ height: 56 });
});

test('a message can be queued while the history cannot be fetched', async () => {
  const realtime = createFakeRealtime();
  realtime.isConnected.mockReturnValue(false);
  realtime.sendEvent.mockRejectedValue(new Error('the socket is disconnected'));
  await renderScreen(ConversationWithOverlay, {
    realtime,
    params: { conversationId: group.id },
    routes: { 'GET /conversations/:id': group },
  });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a refused message shows why', async () => {
  const { realtime } = await renderInGroup(ConversationWithOverlay);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  const body = { code: 'student_chat_disabled', detail: '', field: null, params: {} };
  realtime.sendEvent.mockRejectedValue(new RefusalError(409, body));

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText(/Not sent · Your school has turned off chats/)).toBeOnTheScreen();
});

test('own messages count their readers', async () => {
  await renderInGroup(MessageContextScreen, [buildMessage(1, { senderId: currentPerson.id })]);

  expect(await screen.findByText('Read by 1')).toBeOnTheScreen();
});

test.each([
  ['call', 'Missed call'],
  ['failedCall', 'Call couldn’t connect'],
])('an unanswered entry of kind %s reads "%s"', async (kind, expectedText) => {
  await renderInGroup(MessageContextScreen, [buildMessage(1, { kind, text: '', isMissed: true })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a partner who has left is not shown as online', async () => {
  const direct = { ...group, kind: 'direct', partner: mali, members: group.members.slice(1) };
  await renderInGroup(ConversationScreen, [buildMessage(1)], direct);
  await screen.findByText('m1');

  await act(async () => setOnlineIds([mali.id]));

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

test('people who were added together are named in one line', async () => {
  const entry = buildMessage(1, { kind: 'added', subjectName: 'Anan Saijai', subjectCount: 3 });
  await renderInGroup(MessageContextScreen, [entry]);

  expect(await screen.findByText(/^Mali added Anan and 2 more/)).toBeOnTheScreen();
});

test('a sender is named once for consecutive messages', async () => {
  await renderInGroup(MessageContextScreen, [buildMessage(2), buildMessage(1)]);

  expect(await screen.findAllByText(mali.displayName)).toHaveLength(1);
});

test.each([
  [['leave'], 0],
  [['leave', 'removeMembers'], 1],
])('a group that allows %j has %i Remove buttons', async (allowedActions, expectedCount) => {
  await renderInGroup(ConversationInfoScreen, [], { ...group, allowedActions });

  await screen.findByRole('button', { name: 'Leave group' });

  expect(screen.queryAllByRole('button', { name: /^Remove/ })).toHaveLength(expectedCount);
});

test('a current member cannot be added again', async () => {
  await renderInGroup(AddChatMembersScreen);

  expect(await screen.findByRole('checkbox', { name: /Mali/, disabled: true })).toBeChecked();
});

test('a new chat can start once someone is picked', async () => {
  await renderInGroup(NewChatScreen);
  expect(screen.getByRole('button', { name: 'Start chat' })).toBeDisabled();

  fireEvent.press(await screen.findByRole('checkbox', { name: /Mali/ }));

  expect(screen.getByRole('button', { name: 'Start chat' })).toBeEnabled();
});

describe.each([
  ['the new chat picker', NewChatScreen],
  ['the add members picker', AddChatMembersScreen],
])('closing %s', (_name, Picker) => {
  const Stack = createNativeStackNavigator();
  const PreviousScreen = ({ navigation }) => (
    <Button label="Open" onPress={() => navigation.push('Picker', { conversationId: group.id })} />
  );
  const PickerStack = () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="Picker" component={Picker} />
    </Stack.Navigator>
  );

  const pickAndClose = async (names: string[]) => {
    const people = names.map((displayName, index) => ({
      ...mali,
      id: buildId(950 + index),
      displayName,
      homeroom: null,
      rollNumber: null,
    }));
    await renderScreen(PickerStack, {
      routes: { 'GET /conversations/:id': group, 'GET /members': buildPage(people) },
    });
    await pressButton('Open');
    for (const name of names) {
      fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
    }
    await pressButton('Close');
  };

  test('with two people picked asks first', async () => {
    await pickAndClose(['Anan', 'Dao']);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with one person picked leaves at once', async () => {
    await pickAndClose(['Anan']);

    await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  });
});

test('search lists messages only after a query is typed', async () => {
  await renderInGroup(MessageSearchScreen);
  await screen.findByText('Find any message, however old');

  fireEvent.changeText(screen.getByLabelText('Words or a file name'), 'm');

  expect(await screen.findByText('m1')).toBeOnTheScreen();
});

test('shared files show their size and sender', async () => {
  const file = {
    id: buildId(904),
    orgId: school.id,
    ownerId: mali.id,
    name: 'plan.pdf',
    mime: 'application/pdf',
    sizeBytes: 2_048,
    width: null,
    height: null,
    uploadedAt: school.createdAt,
    url: '/files/plan',
    thumbnailUrl: null,
  };
  await renderInGroup(SharedFilesScreen, [buildMessage(1, { kind: 'file', file })]);

  expect(await screen.findByText('PDF · 2 KB · Mali')).toBeOnTheScreen();
});
