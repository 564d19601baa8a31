import { test } from './fixtures';
import {
  attachFile,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
} from '../support/actions';
import { createConversation, interceptSocket, sendMessages } from '../support/chat';

test('student', async ({ openApp, signInDemo, capture, text: { chat, common } }) => {
  await openApp(await signInDemo('teacher'));
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'chats');
  await capture(page, 'list');
  await pressButton(page, /สมศรี ใจงาม/);
  await capture(page, 'direct');
  await pressButton(page, chat.info.title);
  await capture(page, 'direct-details');

  await openLink(page, 'chats');
  await pressButton(page, /กลุ่มโครงงาน/);
  await capture(page, 'group');
  await page.getByRole('button', { name: /เราสรุปตาราง.*วันศุกร์$/ }).click();
  await capture(page, 'message-actions');
  await pressButton(page, chat.reply);
  await fillField(page, chat.message, 'ส่งวันพฤหัสเลยดีไหม');
  await capture(page, 'reply');
  await pressButton(page, chat.attach);
  await capture(page, 'attach');
  await pressButton(page, common.close);
  await pressButton(page, chat.info.title);
  await capture(page, 'group-details');
  await pressButton(page, chat.info.rename);
  await capture(page, 'rename');
  await pressButton(page, common.close);
  await pressButton(page, chat.addMembers.title);
  await capture(page, 'add-members');
  await pressButton(page, common.close);
  await pressButton(page, chat.files.title);
  await capture(page, 'files');
  await pressButton(page, common.back);
  await pressButton(page, chat.search.title);
  await fillField(page, chat.search.placeholder, 'ถั่ว');
  await page.getByRole('button', { name: /ถั่วงอก/ }).waitFor();
  await capture(page, 'search');
  await pressButton(page, /ถั่วงอก/);
  await capture(page, 'search-result');

  await openLink(page, 'chats/new');
  await page.getByRole('checkbox', { name: /เกษม บุญมา/ }).click();
  await page.getByRole('checkbox', { name: /ขวัญข้าว/ }).click();
  await capture(page, 'new');
  await pressButton(page, chat.newChat.group.replace('{{count}}', '3'));
  await pressButton(page, chat.newChat.create);
  await capture(page, 'new-name-error');
});

test('offline', async ({ openApp, signInDemo, capture, text: { chat } }) => {
  const page = await openApp(await signInDemo('member'));
  const link = await interceptSocket(page);
  await openLink(page, 'chats');
  await pressButton(page, /ทีมเปิดตัวสินค้า/);
  await findText(page, 'ใช่ค่ะ ตรวจสองรอบแล้ว').waitFor();
  link.isDown = true;
  await link.close();
  await page.context().setOffline(true);
  await fillField(page, chat.message, 'ดีเลยครับ ลงจากรถไฟแล้วจะกดอนุมัติให้');
  await pressButton(page, chat.send);
  await capture(page, 'offline');
  await fillField(page, chat.message, 'ยาวเกินไป '.repeat(600));
  await capture(page, 'too-long');
});

test('empty and refused', async ({ api, openApp, capture, text: { chat, common } }) => {
  const company = await api.createOrganisation('work');
  const partner = await company.addMember('member', 'ปวีณา คงเจริญ');
  const page = await openApp(company.admin);
  await openLink(page, 'chats');
  await capture(page, 'empty');
  await openLink(page, `chats/${await createConversation(company.admin, [partner])}`);
  await capture(page, 'no-messages');
  await partner.callApi('PUT', `/moderation/blocks/${company.admin.userId}`);
  await fillField(page, chat.message, 'ขอไฟล์ล่าสุดหน่อยค่ะ');
  await pressButton(page, chat.send);
  await page.getByText(chat.status.notSent).filter({ visible: true }).waitFor();
  await pressButton(page, chat.info.title);
  await pressButton(page, common.back);
  await capture(page, 'refused');
  await pressButton(page, common.back);
  await capture(page, 'list-refused');
  await openLink(page, 'blocked');
  await capture(page, 'blocked-empty');
  const partnerPage = await openApp(partner);
  await openLink(partnerPage, 'blocked');
  await capture(partnerPage, 'blocked');
});

test('live group', async ({ api, serverUrl, openApp, capture, text: { chat, common } }) => {
  const company = await api.createOrganisation('work');
  const owner = await company.addMember('member', 'มะลิ ตั้งตรง');
  const partner = await company.addMember('member', 'ปวีณา คงเจริญ');
  const newcomer = await company.addMember('member', 'อนุชา สายใจ');
  const groupId = await createConversation(owner, [partner], 'ทีมขาย');
  const url = `/conversations/${groupId}`;
  await owner.callApi('POST', `${url}/members`, {
    userIds: [newcomer.userId, company.admin.userId],
  });
  const name = 'ทีมขายและการตลาดภาคตะวันออกเฉียงเหนือ';
  await partner.callApi('PUT', `${url}/name`, { name });
  await newcomer.callApi('DELETE', `${url}/members/${newcomer.userId}`);
  await sendMessages(serverUrl, partner, groupId, ['สวัสดีค่ะทุกคน', 'ขอไฟล์แผนงานด้วยนะคะ']);
  await sendMessages(serverUrl, owner, groupId, ['ส่งผิดกลุ่ม']);
  const [page, partnerPage] = await Promise.all([openApp(owner), openApp(partner)]);
  for (const each of [page, partnerPage]) await openLink(each, `chats/${groupId}`);

  await pressButton(page, 'ส่งผิดกลุ่ม');
  await pressButton(page, common.delete);
  await capture(page, 'delete-confirmation');
  await confirmDialog(page, common.delete);
  await findText(page, chat.deleted).waitFor();
  await capture(page, 'deleted-and-group-changes');

  await fillField(partnerPage, chat.message, 'ขอบคุณ');
  await findText(page, chat.typing.replace('{{name}}', 'ปวีณา')).waitFor();
  await capture(page, 'typing');

  const devTools = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1 };
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', { ...conditions, uploadThroughput: 2e5 });
  await pressButton(page, chat.attach);
  const file = {
    name: 'แผนงานไตรมาส 2.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(2e6),
  };
  await attachFile(page, new RegExp(chat.filesNeverExpire), file);
  await findText(page, /[2-6]\d%/).waitFor();
  await capture(page, 'uploading');
});
