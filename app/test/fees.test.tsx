import { screen, userEvent } from '@testing-library/react-native';

import { startApp, submitSignIn } from './renderApp';

test('the balance card opens Fees, where an installment opens its detail', async () => {
  startApp();
  await submitSignIn();
  await userEvent.press(await screen.findByText('Next due Dec 15'));
  await userEvent.press(await screen.findByText('Installments'));
  await userEvent.press(screen.getByText('Due Dec 15, 2026 · ₱2,000.00 left'));
  expect(await screen.findByText('INV-000417')).toBeOnTheScreen();
});
