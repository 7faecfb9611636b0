import { describe, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { openInMaps } from './maps-app';
import { secureTokenStore } from './secure-token-store';
import { saveFile, shareLink } from './sharing';
import { SystemDatePicker } from './SystemDatePicker';

test('the token is kept in the keychain, on this device only, until it is cleared', async () => {
  const credential = { token: 'secret', userId: 'ana' };
  await secureTokenStore.write(credential);
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await secureTokenStore.read()).toEqual(credential);
  await secureTokenStore.clear();
  expect(await secureTokenStore.read()).toBeNull();
});

test('a download reaches the share sheet byte for byte, replacing an earlier one', async () => {
  const file = { name: 'earnings.csv', mediaType: 'text/csv' };
  const withByteOrderMark = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);
  await saveFile({ ...file, content: Uint8Array.of(1).buffer });
  await saveFile({ ...file, content: withByteOrderMark.buffer });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/earnings\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv' });
  expect([...(await new File(uri).bytes())]).toEqual([...withByteOrderMark]);
});

test('a shared link is in the message, where both systems show it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink({ url: 'https://reforco.test/c/1', message: 'We need a keeper' });
  expect(share).toHaveBeenCalledWith({ message: 'We need a keeper\nhttps://reforco.test/c/1' });
});

describe('the date picker', () => {
  /** Opens the system's picker and chooses an instant in it. */
  async function pick(props, instant: Date) {
    const onChange = jest.fn();
    render(<SystemDatePicker label="Start" onChange={onChange} {...props} />);
    fireEvent.press(screen.getByRole('button', { name: /^Start/ }));
    if (Platform.OS === 'android') {
      const [shown] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
      shown.onValueChange({}, instant);
      return { shown, onChange };
    }
    const done = await screen.findByRole('button', { name: 'Done' });
    const wheel = screen.UNSAFE_getByType(DateTimePicker);
    const shown = wheel.props;
    fireEvent(wheel, 'valueChange', {}, instant);
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(done);
    return { shown, onChange };
  }

  test('offers the whole of the first and the last day', async () => {
    const range = { mode: 'date', value: '2027-03-10', min: '2027-03-01', max: '2027-03-31' };
    const { shown, onChange } = await pick(range, new Date(2027, 2, 28, 12));
    expect(shown).toMatchObject({
      value: new Date(2027, 2, 10, 12),
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
    });
    expect(onChange.mock.calls).toEqual([['2027-03-28']]);
  });

  test('gives the time that its clock showed', async () => {
    const { shown, onChange } = await pick(
      { mode: 'time', value: '21:00' },
      new Date(2025, 0, 15, 1, 30),
    );
    expect(shown.value.getHours()).toBe(21);
    expect(onChange.mock.calls).toEqual([['01:30']]);
  });
});

test("a venue opens in the phone's maps app, and its name stays a label", async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openInMaps({ name: 'Sol & Mar (n.2)', lat: 38.7, lng: -9.1 });
  expect(open).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?ll=38.7,-9.1&q=Sol%20%26%20Mar%20n.2'
      : 'geo:38.7,-9.1?q=38.7,-9.1(Sol%20%26%20Mar%20n.2)',
  );
});
