import { openLink, pressButton, pressTab } from './support/actions';
import { createSchoolWithClass } from './support/classes';
import { expect } from './support/fixtures';
import { expectMovingVideo, test } from './support/meetings';
import { isJanusInstalled } from '../dev/scripts/janus';

test.skip(!isJanusInstalled(), 'Janus is not on PATH');

test('a roll call is filled from who joined the live lesson', async ({ api, openApp }) => {
  const { teacher, nicha, classId } = await createSchoolWithClass(api);
  const lessonPage = await openApp(teacher);
  await openLink(lessonPage, `classes/${classId}`);
  await pressButton(lessonPage, 'Start lesson');
  await pressButton(lessonPage, 'Join');
  const studentPage = await openApp(nicha);
  await pressButton(studentPage, /Maths 4.*Join now/);
  await pressButton(studentPage, 'Join');
  await expectMovingVideo(studentPage.getByTestId(`tile-${teacher.userId}`));
  await Promise.all([lessonPage.close(), studentPage.close()]);
  const page = await openApp(teacher);
  await openLink(page, `classes/${classId}`);
  await pressTab(page, 'People');
  await pressButton(page, 'Take roll');

  await pressButton(page, 'Fill from the live lesson (1 joined)');

  const checkedMarks = page.getByRole('radio', { checked: true });
  await expect(checkedMarks.first()).toHaveAccessibleName('Absent');
  await expect(checkedMarks.last()).toHaveAccessibleName('Present');
});
