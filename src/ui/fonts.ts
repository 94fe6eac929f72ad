import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT = { regular: 'Inter-Regular', strong: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const FONT_FILES = {
  [FONT.regular]: Inter_400Regular,
  [FONT.strong]: Inter_600SemiBold,
  [FONT.bold]: Inter_700Bold,
};
