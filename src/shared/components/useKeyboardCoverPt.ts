import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** The keyboard's height on Android, where a full sheet does not avoid it. */
export function useKeyboardCoverPt(): number {
  const [coverPt, setCoverPt] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const shown = Keyboard.addListener('keyboardDidShow', (event) =>
      setCoverPt(event.endCoordinates.height),
    );
    const hidden = Keyboard.addListener('keyboardDidHide', () => setCoverPt(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return coverPt;
}
