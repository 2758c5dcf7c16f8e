import { expect } from '@playwright/test';

// Screens under or beside the open one stay in the page, so each lookup is kept to what is in view.
const inView = (page, locator) => locator.and(page.locator(':not([inert] *)')).filter({ visible: true });

export const shown = (page, text) => inView(page, page.getByText(text, { exact: true }));
export const field = (page, label) => inView(page, page.getByLabel(label, { exact: true }));
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const press = (page, name) => button(page, name).click();
export const confirm = (page, name) => press(page.getByRole('dialog'), name);
export const title = (page) => page.getByRole('heading', { level: 1 });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const openModule = (page, name) => press(page.getByRole('navigation'), name);

/** Fills inputs and selects by their labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    const input = field(page, label);
    if (await input.evaluate(({ tagName }) => tagName === 'SELECT'))
      await input.selectOption({ label: value });
    else await input.fill(value);
  }
}

/** From a screen with the student search, opens the one student that the text finds. */
export async function openStudent(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

export async function submitSignIn(page, { schoolCode, login, password }) {
  await fill(page, { 'School code': schoolCode, 'Username or student ID': login, Password: password });
  await press(page, 'Sign in');
}

export async function signIn(page, credentials) {
  await submitSignIn(page, credentials);
  await expect(title(page)).toHaveText(/^Good /);
}

/** Drags a finger across the screen with real touch events. */
async function drag(page, [fromX, fromY], [toX, toY]) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: fromX, y: fromY }]);
  for (let step = 1; step <= 12; step += 1) {
    await touch('touchMove', [
      { x: fromX + ((toX - fromX) * step) / 12, y: fromY + ((toY - fromY) * step) / 12 },
    ]);
  }
  await touch('touchEnd', []);
}

async function dragWhenStill(page, from, to) {
  await expect.poll(async () => (await page.getByRole('banner').boundingBox()).x).toBe(0);
  await drag(page, from, to);
}

export const swipeLeft = (page) => dragWhenStill(page, [350, 400], [40, 400]);
export const swipeRight = (page) => dragWhenStill(page, [40, 400], [350, 400]);
export const pullDown = (page) => dragWhenStill(page, [195, 180], [195, 480]);

export async function paste(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

export const storedText = (page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
