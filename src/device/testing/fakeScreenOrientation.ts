export const { Orientation } = jest.requireActual('expo-screen-orientation');

export const display = {
  orientation: Orientation.PORTRAIT_UP,
  listeners: new Set(),
  rotate(orientation) {
    display.orientation = orientation;
    for (const listener of display.listeners) {
      listener({ orientationInfo: { orientation } });
    }
  },
};

export const getOrientationAsync = async () => display.orientation;

export function addOrientationChangeListener(listener) {
  display.listeners.add(listener);
  return { remove: () => display.listeners.delete(listener) };
}
