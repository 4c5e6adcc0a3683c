/** Fills the reservation text template. */

export const PLACEHOLDERS = ['store', 'date', 'title'];

const PLACEHOLDER_PATTERN = new RegExp(`\\{\\s*(${PLACEHOLDERS.join('|')})\\s*\\}`, 'gi');

/** One pass with a replacer function, so a value that contains `{store}` or `$&` stays as typed. */
export function fillTemplate(template, values) {
  return template.replace(PLACEHOLDER_PATTERN, (_, name) => values[name.toLowerCase()]);
}
