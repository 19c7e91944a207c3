import { text } from 'node:stream/consumers';
import promptConfirmation from '@inquirer/confirm';
import promptPassword from '@inquirer/password';
import { z } from 'zod';
import { normalizeEmail } from '../auth/accounts.js';
import { OperatorError } from '../OperatorError.js';

// The upper limits are those of openapi.yaml.
const MAX_EMAIL_LENGTH = 254;
const MAX_ISSUER_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

function assertSingleLine(name: string, value: string, minLength: number, maxLength: number): void {
  const { length } = [...value];
  if (length < minLength || length > maxLength) {
    throw new OperatorError(`${name} must have ${minLength} to ${maxLength} characters, received ${length}.`);
  }
  if (/\p{Cc}/u.test(value)) throw new OperatorError(`${name} must not contain a control character.`);
}

export function parseEmail(value: string): string {
  const email = normalizeEmail(value);
  assertSingleLine('--email', email, 1, MAX_EMAIL_LENGTH);
  if (!z.regexes.unicodeEmail.test(email)) {
    throw new OperatorError(`--email must be an email address, received "${email}".`);
  }
  return email;
}

export function parseIssuerName(value: string): string {
  const name = value.trim().replace(/\s+/g, ' ').normalize('NFC');
  assertSingleLine('The issuer name', name, 1, MAX_ISSUER_NAME_LENGTH);
  return name;
}

/** Also accepts the fingerprint that the app displays, in groups. */
export function parseKeyId(value: string): string {
  return value.replace(/[\s:-]/g, '').toLowerCase();
}

async function runPrompt<Answer>(prompt: () => Promise<Answer>, alternativeOption: string): Promise<Answer> {
  if (!process.stdin.isTTY) {
    throw new OperatorError(
      `Standard input is not a terminal. Pass ${alternativeOption}. Nothing was changed.`,
    );
  }
  try {
    return await prompt();
  } catch (error) {
    const isInterrupted = error instanceof Error && error.name === 'ExitPromptError';
    throw isInterrupted ? new OperatorError('Nothing was changed.') : error;
  }
}

async function promptNewPassword(): Promise<string> {
  const password = await promptPassword({ message: 'Password:' });
  if (password !== (await promptPassword({ message: 'Repeat the password:' }))) {
    throw new OperatorError('The passwords differ. Nothing was changed.');
  }
  return password;
}

export async function readNewPassword({ passwordStdin }: { passwordStdin?: boolean }): Promise<string> {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : await runPrompt(promptNewPassword, '--password-stdin');
  assertSingleLine('The password', password, MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
  return password;
}

export async function requireConfirmation(message: string): Promise<void> {
  const isConfirmed = await runPrompt(() => promptConfirmation({ message, default: false }), '--yes');
  if (!isConfirmed) throw new OperatorError('Nothing was changed.');
}
