// Text as people type it.
import { Refusal } from './refusal';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so that an emoji is one character, without walking a huge paste. */
export const fitsIn = (text, limit) =>
  text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);

export function readName(typed) {
  const name = typed.trim();
  if (!name) throw new Refusal('nameMissing');
  if (!fitsIn(name, MAX_NAME_LENGTH)) throw new Refusal('nameTooLong', { limit: MAX_NAME_LENGTH });
  return name;
}

export function readNote(typed) {
  const note = typed.trim();
  if (!fitsIn(note, MAX_NOTE_LENGTH)) throw new Refusal('noteTooLong', { limit: MAX_NOTE_LENGTH });
  return note;
}

const MAX_NUMBER_LENGTH = 40;
// Arabic, Persian, Devanagari and Bengali keypads type their own digits.
const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6];

/** A typed number with ASCII digits and signs, whatever keyboard it came from. */
export function plainNumber(typed) {
  const text = typed.trim();
  if (text.length > MAX_NUMBER_LENGTH) throw new Refusal('numberTooLong');
  return text
    .normalize('NFKC')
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

/** Text without case or accents, for searching. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæœς’]/g, (letter) => PLAIN_LETTERS[letter]);
