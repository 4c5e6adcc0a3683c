import en from '@/locales/en.json';
import ko from '@/locales/ko.json';
import enPrivacy from '@/locales/privacy.en.json';
import koPrivacy from '@/locales/privacy.ko.json';

/** `[key, text]` for every string of a nested resource. */
function listStrings(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

const listKeys = (resource) => listStrings(resource).map(([key]) => key);
const listVariables = (resource) =>
  listStrings(resource).map(([key, text]) => [key, text.match(/\{\{(?!count)\w+\}\}/g)?.sort()]);

describe.each([
  ['interface', en, ko],
  ['privacy policy', enPrivacy, koPrivacy],
])('the %s', (_name, english, korean) => {
  test('has the same keys in both languages', () => {
    expect(listKeys(korean)).toEqual(listKeys(english));
  });

  test('has the same variables in both languages', () => {
    expect(listVariables(korean)).toEqual(listVariables(english));
  });

  test('has no Korean string that is still the English one', () => {
    const englishTexts = new Map(listStrings(english));
    expect(listStrings(korean).filter(([key, text]) => englishTexts.get(key) === text)).toEqual([]);
  });
});
