import { View } from 'react-native';

/** A test drives the camera with `fireEvent(camera, 'scan', text)` and `'failure'`. */
export function createTestQrScanner() {
  return {
    Camera: (handlers) => <View accessible aria-label="Camera" {...handlers} />,
    openSettings: jest.fn(async () => {}),
  };
}
