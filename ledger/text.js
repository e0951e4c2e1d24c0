// Text as people type it.
import { Refusal } from './refusal';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so that an emoji is one character, without walking a huge paste. */
export const fitsIn = (text, limit) =>
  text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);

// Spaces, controls, joiners, marks that need a letter, and the fillers that are drawn as nothing.
const INVISIBLE =
  /[\s\0-\x1f\x7f-\xa0\xad\u0300-\u036f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\ufff9-\ufffb]|\udb40[\udc00-\uddef]/g;

export const visiblePart = (text) => text.replace(INVISIBLE, '');

const isVisible = (text) => visiblePart(text) !== '';

export function readName(typed) {
  const name = typed.trim();
  if (!isVisible(name)) throw new Refusal('nameMissing');
  if (!fitsIn(name, MAX_NAME_LENGTH)) throw new Refusal('nameTooLong', { limit: MAX_NAME_LENGTH });
  return name;
}

export function readNote(typed) {
  const note = typed.trim();
  if (!fitsIn(note, MAX_NOTE_LENGTH)) throw new Refusal('noteTooLong', { limit: MAX_NOTE_LENGTH });
  return note;
}

const MAX_NUMBER_LENGTH = 40;
const QUARTERS = { '¼': '.25', '½': '.5', '¾': '.75' };
// Arabic, Persian, Devanagari and Bengali keypads type their own digits.
const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6];

/** A typed number with ASCII digits and signs, whatever keyboard it came from. */
export function plainNumber(typed) {
  const text = typed.trim();
  if (text.length > MAX_NUMBER_LENGTH) throw new Refusal('numberTooLong');
  // Only wide forms and spaces are folded: the same folding would turn "2²" into 22.
  return text
    .replace(/[\uff00-\uffef]|\s/g, (sign) => sign.normalize('NFKC'))
    .replace(/\s*([¼½¾])/g, (_, sign) => QUARTERS[sign])
    .replace(/[٠-٩۰-۹०-९০-৯]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return code - ZERO_DIGITS.findLast((zero) => zero <= code);
    })
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .replace(/٫/g, '.')
    .replace(/[−–—]/g, '-')
    .trim();
}

// Letters that Unicode does not split into a base and an accent, and the keyboard's curly quote.
const PLAIN_LETTERS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

const BEYOND_ASCII = /[^\0-\x7f]/;

/** Text without case or accents, for searching. */
export function fold(text) {
  const lower = text.toLowerCase();
  // A search folds every note at each keystroke, and most have no accents.
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæœς’]/g, (letter) => PLAIN_LETTERS[letter]);
}
