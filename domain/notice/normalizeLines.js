/** Rewrites pasted text as plain lines in one spelling, so that no other pattern has variants. */

const INVISIBLE_CHARACTERS = /[\p{Cf}\ufe0e\ufe0f]/gu;
/** `normalize` takes quadratic time on a long run of combining marks. */
const STACKED_MARKS = /\p{M}{4,}/gu;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** A bullet after text starts a new line, because some apps remove line breaks on copy. */
const INLINE_BULLETS = /(\S) ?[■□●◆◇•※]/g;
const PHONE_ICON = /[☎☏📞📱]\s{0,3}(?=[\p{Nd}+])/gu;
const ARROWS = /[→⇒➔➜➡]/g;
/** Keycaps, emoji, circled digits, shapes and fillers. NFKC would turn `①` into a digit. */
const DECORATIONS =
  /.\u20e3|[\p{Extended_Pictographic}\p{Emoji_Modifier}\u2460-\u27bf※•\u2800\u3164]/gu;
const MIDDLE_DOTS = /[ㆍ・∙]/g;
const TILDES = /[∼〜]/g;
/** U+1173 is the vowel `ㅡ` after NFKC, which is typed as a dash. */
const DASHES = /[\u2010-\u2015\u2212\u1173]/g;
const OPENING_BRACKETS = /[【〔《〈<]/g;
const CLOSING_BRACKETS = /[】〕》〉>]/g;
const QUOTES = /[‘’“”「」『』"]/g;
const SPACES = /[^\S\n]+/g;

/** KakaoTalk exports: `[sender] [오후 3:21] ` and `2027. 3. 2. 오후 3:21, sender : `. */
const DESKTOP_CHAT_PREFIX = /^\[([^\]\n]{1,40})\] \[(?:오[전후] )?\d{1,2}:\d\d\]/gm;
const MOBILE_CHAT_PREFIX = /^\d{4}[\d년월일. ]{6,11}(?:오[전후] )?\d{1,2}:\d\d, ([^:\n]{1,40}) :/gm;
/** `- `, `1) ` and `1. `, but not the month of `1. 5.`. U+110B is the bullet `ㅇ` after NFKC. */
const LIST_MARKER = /^[-*·=_|→\]\u110b ]*(?:\(?\d{1,2}\)|\d{1,2}\.(?! ?\d))?/;

function normalizeCharacters(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(STACKED_MARKS, '')
    .replace(LINE_BREAKS, '\n')
    .replace(INLINE_BULLETS, '$1\n')
    .replace(PHONE_ICON, ' tel ')
    .replace(ARROWS, '→')
    .replace(DECORATIONS, ' ')
    .replace(MIDDLE_DOTS, '·')
    .normalize('NFKC')
    .replace(TILDES, '~')
    .replace(DASHES, '-')
    .replaceAll('->', '→')
    .replace(OPENING_BRACKETS, '[')
    .replace(CLOSING_BRACKETS, ']')
    .replace(QUOTES, "'")
    .replaceAll('**', '')
    .replaceAll('\t', ' | ')
    .replace(SPACES, ' ');
}

/** Keeps empty lines, which end a value, and a chat sender's name, which can be a platform. */
export function normalizeLines(text) {
  return normalizeCharacters(text)
    .replace(DESKTOP_CHAT_PREFIX, '\n[$1]\n')
    .replace(MOBILE_CHAT_PREFIX, '\n[$1]\n')
    .split('\n')
    .map((line) => line.replace(LIST_MARKER, '').trim());
}
