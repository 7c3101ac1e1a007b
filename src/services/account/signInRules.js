import { z } from 'zod';

export const CODE_LENGTH = 6;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(254);

/** Returns the message that says what is wrong with `email`, or `null`. */
export function getEmailError(email) {
  return emailSchema.safeParse(email).success
    ? null
    : 'Enter your email address, such as name@example.com.';
}

/** Keeps the digits of typed or pasted `text`, so that "123 456" works. */
export function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
