import type { Page } from '@playwright/test';

import {
  attachFile,
  chooseOption,
  fillField,
  findText,
  getBangkokDate,
  openLink,
  pickWallClock,
  pressButton,
  pressTab,
} from './support/actions';
import { generateEmail, PASSWORD } from './support/api';
import { expect, test } from './support/fixtures';

const signUp = async (page: Page, name: string) => {
  await pressButton(page, 'Sign up');
  await fillField(page, 'Full name', name);
  await fillField(page, 'E-mail', generateEmail());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
};

test('acceptance 9: in a new school, late work is flagged and graded 8/10', async ({ openApp }) => {
  const teacher = await openApp();
  const student = await openApp();

  await test.step('the teacher creates a school, and approves a student', async () => {
    await signUp(teacher, 'Somsri Jaingam');
    await pressTab(teacher, 'Create new');
    await fillField(teacher, 'School name', 'Riverside School');
    await pressButton(teacher, 'Create');
    await openLink(teacher, 'joiners');
    const inviteCode = await teacher.getByTestId('invite-code').innerText();
    await signUp(student, 'Nicha Saengthong');
    await fillField(student, 'Invite code', inviteCode);
    await pressButton(student, 'Join');
    await expect(findText(student, 'Waiting for approval')).toBeVisible();
    await teacher.reload();
    await pressButton(teacher, /waiting to join/);
    await pressButton(teacher, 'Approve');
    await pressButton(teacher, 'Back');
  });

  await test.step('the teacher sets work that was due yesterday', async () => {
    await pressTab(teacher, 'Classes');
    await pressButton(teacher, 'Create class');
    await fillField(teacher, 'Class name', 'Maths 4');
    await chooseOption(teacher, 'Level', 'M2');
    await chooseOption(teacher, 'Learning area', 'Maths');
    await fillField(teacher, 'Subject', 'Maths');
    await pressButton(teacher, 'Create class');
    await pressTab(teacher, 'People');
    await pressButton(teacher, 'Add people');
    await pressButton(teacher, 'Add students');
    await teacher.getByRole('checkbox', { name: 'Nicha' }).click();
    await pressButton(teacher, 'Add 1 student');
    await pressTab(teacher, 'Classwork');
    await pressButton(teacher, 'Create work');
    await pressButton(teacher, /^Assignment/);
    await fillField(teacher, 'Title', 'Exercise 3.2');
    await pickWallClock(teacher, 'Due (Date)', getBangkokDate(-1));
    await pressButton(teacher, 'Assign');
  });

  await test.step('the student submits a photo and text', async () => {
    await pressTab(student, 'Classes');
    await pressButton(student, /Maths 4/);
    await pressButton(student, /Exercise 3.2/);
    await fillField(student, 'Your answer', 'x = 13');
    await attachFile(student, 'Camera', 'assets/icon.png');
    await pressButton(student, 'Submit');
    await expect(findText(student, 'Late')).toBeVisible();
  });

  await test.step('the teacher grades it', async () => {
    await pressButton(teacher, /^Exercise 3.2/);
    await pressButton(teacher, /Nicha/);
    await expect(findText(teacher, 'x = 13')).toBeVisible();
    await fillField(teacher, 'Score', '8');
    await fillField(teacher, 'Comment', 'Well done');
    await pressButton(teacher, 'Save');
    await expect(findText(teacher, '8/10')).toBeVisible();
  });
});
