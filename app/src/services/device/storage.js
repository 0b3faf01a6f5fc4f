import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Everything here can be fetched or chosen again, so a full or damaged store must not stop the app.
function jsonStore(name) {
  const store = createAsyncStorage(name);
  return {
    read: key =>
      store
        .getItem(key)
        .then(JSON.parse)
        .catch(() => null),
    write: (key, value) => store.setItem(key, JSON.stringify(value)).catch(() => {}),
    remove: key => store.removeItem(key).catch(() => {}),
    clear: () => store.clear().catch(() => {}),
  };
}

/** What belongs to the signed-in user. Signing out empties it. */
export const userStorage = jsonStore('brolga-user');

/** What belongs to the device, whoever uses it. */
export const deviceStorage = jsonStore('brolga-device');
