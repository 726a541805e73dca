import { z } from 'zod';

export const CODE_LENGTH = 6;
export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';

export const emailFormSchema = z.object({
  // The server has the last word, so this lets through any address that it might accept.
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, 'Enter all six digits'),
});

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export const normalizeCode = (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH);
