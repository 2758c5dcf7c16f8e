import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { DeviceStorage } from '../services';

const SESSION_KEY = 'talaan.session';
// The iOS keychain outlives an uninstall, and this mark doesn't. Without it, a new install would start signed in.
const INSTALL_MARK = 'talaan.installed';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceStorage: DeviceStorage = {
  settings: AsyncStorage,
  cache: AsyncStorage,
  readSession: async () =>
    (await AsyncStorage.getItem(INSTALL_MARK)) && SecureStore.getItemAsync(SESSION_KEY, options),
  async keepSession(session) {
    await SecureStore.setItemAsync(SESSION_KEY, session, options);
    await AsyncStorage.setItem(INSTALL_MARK, 'yes');
  },
  forgetSession: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
};
