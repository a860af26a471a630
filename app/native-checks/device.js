// Stand-ins for the phone's hardware and system services. Everything above them is the app's own code.
global.WebSocket = require('ws');

jest.mock('react-native-config', () => ({ __esModule: true, default: { API_URL: process.env.API_URL } }));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('react-native-mmkv', () => {
  const disk = { isFull: false, files: new Map() };
  return {
    disk,
    createMMKV({ id }) {
      if (!disk.files.has(id)) disk.files.set(id, new Map());
      const values = disk.files.get(id);
      return {
        getString: (key) => values.get(key),
        set(key, value) {
          if (disk.isFull) throw new Error(`Failed to set value for key "${key}"!`);
          values.set(key, value);
        },
        remove: (key) => values.delete(key),
        getAllKeys: () => [...values.keys()],
      };
    },
  };
});

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: async (_, password, { service }) => passwords.set(service, password) && { service },
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

jest.mock('@notifee/react-native', () => {
  let categories = [];
  return {
    __esModule: true,
    AndroidImportance: { LOW: 2, HIGH: 4 },
    AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
    EventType: { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2 },
    default: {
      getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
      requestPermission: jest.fn(),
      createChannel: async ({ id }) => id,
      getNotificationCategories: async () => categories,
      async setNotificationCategories(all) {
        categories = all;
      },
      displayNotification: jest.fn(),
      cancelNotification: jest.fn(),
      onForegroundEvent: jest.fn(),
      onBackgroundEvent: jest.fn(),
    },
  };
});

jest.mock('react-native-vision-camera', () => {
  const hardware = { isAllowed: false, device: undefined, capturePhoto: jest.fn() };
  const requestPermission = async () => hardware.isAllowed;
  return {
    hardware,
    Camera: () => null,
    CommonResolutions: {},
    getDefaultCameraDevice: async () => hardware.device,
    useCameraPermission: () => ({ hasPermission: hardware.isAllowed, requestPermission }),
    useCameraDevice: () => hardware.device,
    usePhotoOutput: () => ({ capturePhoto: hardware.capturePhoto }),
  };
});

jest.mock('@react-native-documents/picker', () => ({
  pick: async () => [{ uri: 'content://roster', name: 'roster.csv' }],
  keepLocalCopy: async () => [{ status: 'success', localUri: 'data:text/csv,flat,name,phone%0A9,Uma,8100000001' }],
  isErrorWithCode: () => false,
}));

jest.mock('react-native-pager-view', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  // A class, because Animated looks up the instance's native view.
  class Pager extends Component {
    setPage(position) {
      this.props.onPageSelected?.({ nativeEvent: { position } });
    }
    setPageWithoutAnimation(position) {
      this.setPage(position);
    }
    render() {
      return createElement(View, null, this.props.children);
    }
  }
  return { __esModule: true, default: Pager };
});
