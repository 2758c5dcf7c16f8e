import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { DeviceStorage } from '../services';

const SESSION_KEY = 'talaan.session';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceStorage: DeviceStorage = {
  settings: AsyncStorage,
  cache: AsyncStorage,
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, options),
  keepSession: (session) => SecureStore.setItemAsync(SESSION_KEY, session, options),
  forgetSession: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
};
