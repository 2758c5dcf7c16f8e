import { screen, userEvent } from '@testing-library/react-native';

import { startApp, submitSignIn } from './renderApp';

test('saving a report card in the phone app gives the address to open in a browser', async () => {
  const { api } = startApp();
  await submitSignIn();
  await userEvent.press(await screen.findByText('86.13'));
  await userEvent.press(await screen.findByText('Save report card'));
  expect(await screen.findByText('Open Talaan in a browser')).toBeOnTheScreen();
  expect(screen.getByText(api.address)).toBeOnTheScreen();
});
