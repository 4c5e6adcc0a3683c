import { hex as getContrastRatio } from 'wcag-contrast';
import { COLORS } from '@/constants/colors';
import { CATEGORIES } from '@/domain/campaign';

const MIN_CONTRAST_RATIO = 4.5;

/** Each background token, with the text tokens that are drawn on it. */
const TEXT_TOKENS = {
  background: ['text', 'textMuted', 'primary', 'warning', 'urgent', 'danger'],
  surface: ['text', 'textMuted', 'primary', 'warning', 'danger'],
  primary: ['onPrimary'],
  primaryTint: ['text', 'textMuted', 'primary', 'danger'],
  selected: ['onSelected'],
  inverse: ['onInverse', 'brandYellow'],
  urgent: ['onUrgent'],
  urgentTint: ['text', 'textMuted', 'urgent'],
  danger: ['onDanger'],
  dangerTint: ['danger'],
  todayTint: ['text', 'textMuted', 'danger'],
  pastedTint: ['text', 'textMuted'],
  summaryTint: ['text'],
  brandYellow: ['brandGreen'],
  brandGreen: ['onBrandGreen', 'onBrandGreenMuted'],
  appleButton: ['onAppleButton'],
};

function listPairs(colors) {
  const basePairs = Object.entries(TEXT_TOKENS).flatMap(([background, tokens]) =>
    tokens.map((token) => [`${token} on ${background}`, colors[token], colors[background]]),
  );
  const categoryPairs = CATEGORIES.flatMap((category) => {
    const { text, tint } = colors.categories[category];
    return [
      [`${category} text on its tint`, text, tint],
      [`${category} text on background`, text, colors.background],
      [`text on the ${category} tint`, colors.text, tint],
      [`textMuted on the ${category} tint`, colors.textMuted, tint],
      [`primary on the ${category} tint`, colors.primary, tint],
    ];
  });
  return [...basePairs, ...categoryPairs];
}

describe.each(['light', 'dark'])('in the %s theme', (colorScheme) => {
  test.each(listPairs(COLORS[colorScheme]))('%s reaches 4.5:1', (_name, text, background) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
