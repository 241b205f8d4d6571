import { refuseUnless } from './refusal.js';

/** For comparing and searching names: no accents, letter case or stray spaces. */
export const fold = (text) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();

/** The start of a text on one line, never cut inside a character. */
export function excerpt(text, length = 80) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : characters.join('');
}

/** Typed text ready to send, or a refusal that says what is wrong with it. */
export function checkedText(typed, limit, mayBeEmpty = false) {
  const text = typed.trim();
  refuseUnless(text || mayBeEmpty, 'required');
  refuseUnless(text.length <= limit, 'tooLong', { limit });
  return text;
}

/** A pasted address or number without the invisible marks and wide forms that came with it. */
export const visibleText = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
