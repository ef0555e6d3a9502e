/** Keeps Expo's commands off the network and gives the web real sheets. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_WEB_MODAL: '1',
};
