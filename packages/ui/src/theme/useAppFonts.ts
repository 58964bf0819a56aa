import { Alegreya_800ExtraBold } from "@expo-google-fonts/alegreya/800ExtraBold";
import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import { useFonts } from "expo-font";

/** Loads the bundled fonts. Returns true once text can be drawn, in the system font if loading failed. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Alegreya_800ExtraBold, NunitoSans_400Regular, NunitoSans_700Bold });
  return isLoaded || error !== null;
}
