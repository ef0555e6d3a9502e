import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { useFonts } from 'expo-font';
import { TYPEFACES } from './tokens';

/** True once text can be drawn. If loading fails, the system's font serves. */
export function useTypefaces(): boolean {
  const [isLoaded, error] = useFonts({
    [TYPEFACES.plain]: Inter_400Regular,
    [TYPEFACES.firm]: Inter_600SemiBold,
    [TYPEFACES.heavy]: Inter_900Black,
  });
  return isLoaded || error !== null;
}
