/** The colours of the system's theme and the text styles of the current language. */
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { COLORS } from '@/constants/colors';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';

const ThemeContext = createContext(null);

function createTheme(colorScheme, language) {
  const colors = COLORS[colorScheme];
  const textStyles = {};
  for (const [variant, { font, isMuted, ...size }] of Object.entries(TEXT_VARIANTS)) {
    const color = isMuted ? colors.textMuted : colors.text;
    textStyles[variant] = { ...size, color, fontFamily: FONT_FAMILIES[language][font] };
  }
  return { colorScheme, colors, textStyles };
}

export function ThemeProvider({ children }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { language } = useTranslation().i18n;
  const theme = useMemo(() => createTheme(colorScheme, language), [colorScheme, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
