// Stand-ins for the phone's hardware and system services. Everything above them is the app's own code.
global.WebSocket = require('ws');

jest.mock('react-native-config', () => ({ __esModule: true, default: { API_URL: process.env.API_URL } }));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('react-native-mmkv', () => ({
  createMMKV() {
    const values = new Map();
    return {
      getString: (key) => values.get(key),
      set: (key, value) => void values.set(key, value),
      remove: (key) => values.delete(key),
      getAllKeys: () => [...values.keys()],
    };
  },
}));

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: async (_, password, { service }) => passwords.set(service, password) && { service },
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { LOW: 2, HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1, ACTION_PRESS: 2 },
  default: {
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    createChannel: async ({ id }) => id,
    getNotificationCategories: async () => [],
    setNotificationCategories: jest.fn(),
    displayNotification: jest.fn(),
    cancelNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useCameraPermission: () => ({ hasPermission: false, requestPermission: async () => false }),
  useCameraDevice: () => undefined,
  usePhotoOutput: () => ({}),
}));

jest.mock('@react-native-documents/picker', () => ({
  pick: async () => [{ uri: 'content://roster', name: 'roster.csv' }],
  keepLocalCopy: async () => [{ status: 'success', localUri: 'data:text/csv,flat,name,phone%0A9,Uma,8100000001' }],
  isErrorWithCode: () => false,
}));
