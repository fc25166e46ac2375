import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { Preferences, SecretStore } from '../../data/ports/ports.ts';

const SECRET_KEY = 'credentials';
const INSTALLED_KEY = 'installed';
// A background sync must be able to read the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phonePreferences: Preferences = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
};

export const phoneSecrets: SecretStore = {
  async readSecret() {
    // The iOS keychain outlives an uninstall; a new installation must start signed out.
    if (phonePreferences.getItem(INSTALLED_KEY) === null) {
      await SecureStore.deleteItemAsync(SECRET_KEY, OPTIONS);
      phonePreferences.setItem(INSTALLED_KEY, 'true');
    }
    return SecureStore.getItemAsync(SECRET_KEY, OPTIONS);
  },
  writeSecret: (secret) => SecureStore.setItemAsync(SECRET_KEY, secret, OPTIONS),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, OPTIONS),
};
