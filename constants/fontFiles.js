/** The bundled fonts. Each weight is imported by its own path so that no other one is bundled. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Poppins_700Bold,
  Pretendard_400Regular: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  Pretendard_600SemiBold: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  Pretendard_700Bold: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};
