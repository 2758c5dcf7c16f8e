import {
  button,
  confirm,
  fill,
  openModule,
  openStudent,
  openTab,
  press,
  pullDown,
  shown,
  signIn,
  storedText,
  title,
} from './support/actions';
import { expect, phone, test } from './support/test';

test('acceptance 9: an unshared note is hidden from the student, on screen and on the network', async ({
  school,
  open,
}) => {
  const note = 'Worried about her father';
  const student = await open(undefined, phone);
  const replies = [];
  student.on('requestfinished', async (request) => {
    const response = await request.response();
    if (request.url().includes('/api/') && response.status() === 200)
      replies.push(await response.text().catch(() => ''));
  });
  await signIn(student, school.student.credentials);
  await openTab(student, 'More');
  await press(student, /^Guidance/);

  async function ask(message) {
    await press(student, 'Ask for an appointment');
    await fill(student, { 'Your message': message });
    await press(student, 'Send request');
    await press(student, /Requested$/);
  }
  await ask('Never mind');
  await press(student, 'Withdraw request');
  await confirm(student, 'Withdraw request');
  await expect(shown(student, 'Cancelled')).toBeVisible();
  await student.goBack();
  await ask('About my strand');

  const counselor = await open(school.counselor);
  const storedAtSignIn = await storedText(counselor);
  await press(counselor, 'Waiting requests 1 student');
  await press(counselor, /^Dela Cruz, Niña/);
  await expect(shown(counselor, 'About my strand')).toBeVisible();
  await expect(shown(counselor, /^Only counselors can read these notes/)).toBeVisible();
  await counselor.getByRole('radio', { name: 'Completed' }).click();
  await fill(counselor, { Time: '07:30', Notes: note });
  await press(counselor, 'Save');
  await expect(title(counselor)).toHaveText('Agenda');

  await student.reload();
  for (const text of ['Completed', '7:30 AM', 'The counselor', 'No notes have been shared with you.'])
    await expect(shown(student, text)).toBeVisible();
  await expect.poll(() => replies.join()).toContain('The counselor');
  expect(replies.join() + (await student.content()) + (await storedText(student))).not.toContain(note);

  await openModule(counselor, 'Guidance');
  await openStudent(counselor, 'nina');
  await press(counselor, /Private notes/);
  await counselor.getByRole('checkbox', { name: 'Share these notes with the student' }).click();
  await expect(shown(counselor, 'The student will be able to read all of these notes.')).toBeVisible();
  await press(counselor, 'Save');
  await expect(button(counselor, /Notes shared/)).toBeVisible();
  await pullDown(student);
  await expect(shown(student, note)).toBeVisible();
  await expect.poll(() => replies.join()).toContain(note);
  expect(await storedText(counselor)).toBe(storedAtSignIn);
});
