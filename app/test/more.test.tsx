import { screen } from '@testing-library/react-native';
import { guidanceApi } from '@talaan/core/guidance/api';

import { pickDate, press, select, sentTo } from './actions';
import { startApp, submitSignIn } from './renderApp';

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

test('a student asks for an appointment with the system’s date and time pickers', async () => {
  const send = jest.spyOn(startApp().api, 'send');
  await submitSignIn();
  await press('More', 'tab');
  await press(/Sessions and appointments/);
  await press(/appointment$/);
  await pickDate(/^Day that/, new Date(2030, 1, 28, 23, 30));
  await pickDate(/^Time,/, new Date(2030, 0, 1, 14, 5));
  await press(/^Send/);
  expect(sentTo(send, guidanceApi.request)).toMatchObject([{ date: '2030-02-28', time: '14:05' }]);
});

test('a student reads their profile and last year’s announcements, and changes the language', async () => {
  startApp();
  await press(/^Forgot/);
  await press(/^Back to/);
  await submitSignIn();
  await press('More', 'tab');
  await press('Profile');
  expect(await screen.findByText('Rosario Dela Cruz')).toBeOnTheScreen();
  await press('Back');

  await press('Announcements');
  await select('School year', '2025-2026');
  expect(await screen.findByText(/^No announcements/)).toBeOnTheScreen();
  await press('Back');

  await press('Settings');
  await select('Language', 'Filipino');
  await press('Palitan ang password');
  expect(await screen.findByLabelText('Bagong password')).toBeOnTheScreen();
});
