import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { Anuphan_700Bold } from '@expo-google-fonts/anuphan/700Bold';
import { Sarabun_400Regular } from '@expo-google-fonts/sarabun/400Regular';
import { Sarabun_400Regular_Italic } from '@expo-google-fonts/sarabun/400Regular_Italic';
import { Sarabun_700Bold } from '@expo-google-fonts/sarabun/700Bold';

export const fontAssets = {
  Anuphan_400Regular,
  Anuphan_600SemiBold,
  Anuphan_700Bold,
  Sarabun_400Regular,
  Sarabun_400Regular_Italic,
  Sarabun_700Bold,
};
