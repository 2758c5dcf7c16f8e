import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** What a spy on the API's `send` saw go to an endpoint. */
export const sentTo = (send, endpoint) =>
  send.mock.calls.filter(([called]) => called === endpoint).map(([, sent]) => sent);

/** Chooses with the event that the native picker sends. */
export async function select(label, option) {
  if (isIos) await press(new RegExp(`^${label},`));
  const picker = (await screen.findAllByLabelText(label)).at(-1);
  const position = picker.props.items.findIndex((item) => item.label.includes(option));
  if (!isIos) return fireEvent(picker, 'select', { nativeEvent: { position } });
  fireEvent(picker, 'change', {
    nativeEvent: { newIndex: position, newValue: picker.props.items[position].value },
  });
  await press('Done');
}

export async function pickDate(name, date) {
  await press(name);
  if (!isIos) return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await press('Done');
}
