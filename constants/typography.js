/**
 * Type tokens. Each weight is its own font family, because Android falls back to the system font
 * when a loaded font is given a `fontWeight`. Inter and Poppins have no Hangul.
 */

export const FONT_FAMILIES = {
  en: { regular: 'Inter_400Regular', semiBold: 'Inter_600SemiBold', heading: 'Poppins_700Bold' },
  ko: {
    regular: 'Pretendard_400Regular',
    semiBold: 'Pretendard_600SemiBold',
    heading: 'Pretendard_700Bold',
  },
};

/** Amounts never use the `heading` font, because Poppins has no won sign. */
export const TEXT_VARIANTS = {
  brand: { font: 'heading', fontSize: 38, lineHeight: 48 },
  screenTitle: { font: 'heading', fontSize: 26, lineHeight: 34 },
  sheetTitle: { font: 'heading', fontSize: 21, lineHeight: 28 },
  sectionTitle: { font: 'heading', fontSize: 17, lineHeight: 24 },
  total: { font: 'semiBold', fontSize: 38, lineHeight: 46 },
  compactTotal: { font: 'semiBold', fontSize: 26, lineHeight: 36 },
  cardTitle: { font: 'semiBold', fontSize: 16, lineHeight: 22 },
  input: { font: 'regular', fontSize: 16, lineHeight: 22 },
  body: { font: 'regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { font: 'semiBold', fontSize: 15, lineHeight: 22 },
  caption: { font: 'regular', fontSize: 13, lineHeight: 18, isMuted: true },
  label: { font: 'semiBold', fontSize: 13, lineHeight: 18, isMuted: true },
  chip: { font: 'semiBold', fontSize: 12, lineHeight: 16 },
  counter: { font: 'semiBold', fontSize: 10, lineHeight: 12, isMuted: true },
};
