/** The Ionicons name of each category. */

export const CATEGORY_ICONS = {
  beauty: 'sparkles',
  food: 'restaurant',
  travel: 'airplane',
  living: 'home',
  kids: 'balloon',
  digital: 'phone-portrait',
  other: 'pricetag',
};
