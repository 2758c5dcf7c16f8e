import { button, field, openModule, press, shown, title } from '../support/actions';
import { expect, phone, test } from '../support/test';

/** Tabs to a control, checks that its focus shows, and presses Enter. */
async function enter(page, control, mostTabs) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < mostTabs && !(await hasFocus()); tabs += 1) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'auto');
  await page.keyboard.press('Enter');
}

test('by keyboard, the focus starts at each screen’s title and comes back from screens and dialogs', async ({
  school,
  open,
}) => {
  await school.enterScores(school.mathClass, school.student, [80]);
  const page = await open(school.registrar);
  await expect(title(page)).toBeFocused();

  await enter(page, button(page.getByRole('main'), /^Students/), 20);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('Niña\n');
  await expect(title(page)).toHaveText(/Niña/);
  await enter(page, page.getByRole('radio', { name: 'Grades' }), 5);

  const grade = button(page, /^Mathematics Q1/);
  await enter(page, grade, 16);
  await expect(title(page)).toHaveText('Mathematics Q1');
  await expect(title(page)).toBeFocused();

  await enter(page, button(page, 'Unlock'), 5);
  await expect(field(page, 'Reason')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Unlock')).toBeFocused();

  await page.goBack();
  await expect(grade).toBeFocused();
});

test('the browser’s Back goes home from what the side bar opened', async ({ school, open }) => {
  const page = await open(school.registrar);
  for (const name of ['Students', 'Grades']) {
    await openModule(page, name);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }
  await page.goBack();
  await expect(title(page)).toHaveText(/^Good /);
});

test('a list’s lesser actions stand in a line at a desk, and in a menu on a phone', async ({
  school,
  open,
}) => {
  const page = await open(school.registrar);
  await openModule(page, 'Students');
  await expect(button(page, 'Save roster')).toBeVisible();

  await page.setViewportSize(phone.viewport);
  await press(page, 'More actions');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save roster')]);
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);

  await expect(button(page, 'More actions')).toHaveAttribute('aria-busy', 'false');
  await press(page, 'More actions');
  await press(page, 'Import');
  await expect(shown(page, 'Choose a file')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
