import { act, screen, userEvent } from '@testing-library/react-native';

import { startApp, submitSignIn } from './renderApp';

const body = /^Parents and guardians may claim report cards/;

async function signedIn() {
  const services = startApp();
  const send = jest.spyOn(services.api, 'send');
  await submitSignIn();
  await screen.findByText('Report card day is this Saturday');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const sentTo = (path) =>
    send.mock.calls.filter(([endpoint]) => endpoint.path === path).map(([, sent]) => sent);
  return { ...services, sentTo };
}

test('acceptance 10: on the local channel, a notification arrives and a tap opens its announcement', async () => {
  const { push, sentTo } = await signedIn();
  expect(sentTo('/device')).toMatchObject([{ pushToken: 'local-push-token' }]);
  await act(async () => push.fire());
  expect(screen.getByText('New announcement · Report card day is this Saturday')).toBeOnTheScreen();
  await act(async () => push.tap());
  expect(await screen.findByText(body)).toBeOnTheScreen();
  expect(sentTo('/announcements/read')).toHaveLength(1);
});

test('with permission denied, Settings says how to allow it until the toggle is off', async () => {
  (await signedIn()).push.setPermission('denied');
  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  await userEvent.press(await screen.findByText('Settings'));
  expect(await screen.findByText(/^Your phone blocks/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('switch', { checked: true }));
  expect(screen.queryByText(/^Your phone blocks/)).toBeNull();
});

test.each([
  ['offline', /^Offline — last updated/, true],
  [500, 'Retry', true],
  [403, 'Your account has no access to this', false],
])('an unopened screen that meets %s shows %s', async (trouble, message, keepsCopy) => {
  (await signedIn()).api.failWith(trouble);
  await userEvent.press(screen.getByText('Report card day is this Saturday'));
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(!!screen.queryByText(body)).toBe(keepsCopy);
});
