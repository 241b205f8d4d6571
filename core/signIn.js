import * as z from 'zod';
import { visibleText } from './text.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const PASSWORD_MIN = 8;

export const readCode = (typed) => typed.normalize('NFKC').replace(/\D/g, '');

export const addressField = z.string().trim().min(1, 'badAddress').max(320, 'badAddress');
export const emailField = addressField
  .overwrite((text) =>
    visibleText(text)
      .replace(/^mailto:|^.*<|>$|\s/gi, '')
      .toLowerCase(),
  )
  .pipe(z.email('badEmail'));
export const regionField = z
  .string()
  .regex(/^[A-Z]{2}$/)
  .nullish()
  .catch(null);
export const codeField = z.string().max(40).overwrite(readCode).length(CODE_LENGTH, 'codeIncomplete');
export const passwordField = z.string().min(PASSWORD_MIN, 'passwordTooShort').max(200, 'tooLong');
