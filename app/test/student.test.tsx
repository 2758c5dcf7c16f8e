import { act, screen, userEvent } from '@testing-library/react-native';

import { startApp, submitSignIn } from './renderApp';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test.each([
  [401, 'Incorrect ID or password'],
  [403, 'Your school is not on the portal'],
  ['offline', 'No connection'],
])('sign-in that meets %s says “%s”', async (trouble, message) => {
  startApp().api.failWith(trouble);
  await submitSignIn();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the GPA card opens Grades', async () => {
  startApp();
  await submitSignIn();
  await userEvent.press(await screen.findByText('86.13'));
  expect(await screen.findByText('Mathematics')).toBeOnTheScreen();
  expect(screen.getByLabelText('below passing')).toBeOnTheScreen();
});

test('the attendance card opens the calendar, where a day shows its times', async () => {
  startApp();
  await submitSignIn();
  await userEvent.press(await screen.findByText('89.5%'));
  await userEvent.press(await screen.findByLabelText('Friday, November 20 · Late 30 min'));
  expect(screen.getByText('8:00 AM')).toBeOnTheScreen();
});

test('the balance card opens Fees, where an installment opens its detail', async () => {
  startApp();
  await submitSignIn();
  await userEvent.press(await screen.findByText('Next due Dec 15'));
  await userEvent.press(await screen.findByText('Installments'));
  await userEvent.press(screen.getByText('Due Dec 15, 2026 · ₱2,000.00 left'));
  expect(await screen.findByText('INV-000417')).toBeOnTheScreen();
});

describe('started again', () => {
  async function restartWith(trouble) {
    const services = startApp();
    await submitSignIn();
    await screen.findByText('86.13');
    await pass(1000);
    screen.unmount();
    services.api.failWith(trouble);
    return startApp(services);
  }

  test('on a silent server, it shows the stored copy at once and the offline bar after the timeout', async () => {
    await restartWith('timeout');
    expect(await screen.findByText('86.13')).toBeOnTheScreen();
    expect(screen.queryByText(/^Offline/)).toBeNull();
    await pass(15_000);
    expect(await screen.findByText(/^Offline — last updated/)).toBeOnTheScreen();
  });

  test('after deactivation, it signs out and wipes the token and the copy', async () => {
    const { storage } = await restartWith(401);
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    await pass(1000);
    expect([...storage.items.keys()]).toEqual(['talaan.settings']);
  });
});
