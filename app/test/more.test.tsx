import { screen, userEvent } from '@testing-library/react-native';

import { startApp, submitSignIn } from './renderApp';

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

test('a student reads their loans, clinic record and shared notes', async () => {
  startApp();
  await submitSignIn();
  await press(/1 overdue/);
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  await press('Back');

  await press('More', 'tab');
  await press(/Vitals, vaccines/);
  expect(await screen.findByText('20.2')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Height \(cm\):.*152.*154\.5$/s)).toBeOnTheScreen();
  await press('Back');

  await press(/Sessions and appointments/);
  await press(/Notes for you/);
  expect(await screen.findByText('List three courses that interest you.')).toBeOnTheScreen();
});
