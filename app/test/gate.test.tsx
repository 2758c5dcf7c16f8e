import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { attendanceApi } from '@talaan/core/attendance/api';

import { ApiError } from '../src/api/api';
import { press, sentTo } from './actions';
import { openAs } from './openAs';
import { submitSignIn } from './renderApp';

const savedScan = ({ code }) => ({
  firstName: 'Ana',
  lastName: code,
  time: '07:10',
  direction: 'in',
  enrolled: code !== 'Left',
});
async function scan(code) {
  const box = await screen.findByLabelText('Student ID or LRN');
  await act(async () => fireEvent.changeText(box, `${code}\n`));
}
const latest = () => within(screen.getByTestId('latest-scan'));

test('the gate warns of a student who is not enrolled, until the guard dismisses it', async () => {
  await openAs('gate', 'gate', [[attendanceApi.scan, savedScan]]);
  const warning = 'Not enrolled today. Send to the office · 7:10 AM';
  await scan('Left');
  expect(await latest().findByText(warning)).toBeOnTheScreen();
  await scan('Cruz');
  expect(await latest().findByText('Time in · 7:10 AM')).toBeOnTheScreen();
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText(warning)).toBeNull();
});

test('scans outlast an outage that ends the session, and the guard is told of them', async () => {
  let failure = null;
  const answer = (sent) => {
    if (failure) throw failure;
    return savedScan(sent);
  };
  const send = await openAs('gate', 'gate', [[attendanceApi.scan, answer]]);
  await scan('Early');
  await latest().findByText('Ana Early');

  failure = ApiError.of(0, 'noConnection', 'en');
  await scan('Abad');
  await press('Back');
  expect(await screen.findByText('1 scan is not saved yet')).toBeOnTheScreen();
  await press('Stay');

  failure = ApiError.of(401, 'signedOut', 'en');
  await scan('Cruz');
  expect(await screen.findByText(/^2 scans are not saved yet\./)).toBeOnTheScreen();
  await screen.findByLabelText('School code');

  failure = null;
  send.mockClear();
  await submitSignIn();
  await screen.findAllByText('Ana Cruz');
  expect(sentTo(send, attendanceApi.scan).map(({ code }) => code)).toEqual(['Abad', 'Cruz']);
  expect(screen.queryByText('Ana Early')).toBeNull();
});
