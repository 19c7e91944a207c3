import { z } from 'zod';
import { signInBodyEmailMax, signInBodyPasswordMax } from '../../lib/api/generated/schemas';

const EMAIL_FORMAT_MESSAGE = 'Enter an email address such as name@agency.org.';

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your email.')
    .max(signInBodyEmailMax, EMAIL_FORMAT_MESSAGE)
    // Deliberately permissive: a stricter pattern could lock out an account that the server accepts.
    .regex(/^[^\s@]+@[^\s@]+$/, EMAIL_FORMAT_MESSAGE),
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(signInBodyPasswordMax, `A password has at most ${signInBodyPasswordMax} characters.`),
});

export type SignInValues = z.infer<typeof signInSchema>;
