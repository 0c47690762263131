export const CODE_LENGTH = 6;

/** Returns the digits of a code in typed or pasted text, which may be a whole message. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const isolatedCode = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`).exec(normalizedText);
  return isolatedCode?.[1] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Prefixes `callingCode` unless the number has one, as a pasted or autofilled number may. */
export function addCallingCode(number: string, callingCode: string): string {
  const text = number.normalize('NFKC').trim();
  if (text.includes('+')) return text;
  return text.startsWith('00') ? `+${text.slice(2)}` : `${callingCode}${text}`;
}

/** Hides the middle of an E.164 number. An e-mail address is shown whole, so that typos show. */
export function formatRecipient(recipient: string): string {
  if (recipient.includes('@')) return recipient;
  const prefix = recipient.startsWith('+86')
    ? `+86 ${recipient.slice(3, 6)}`
    : recipient.slice(0, 4);
  return `${prefix} •••• ${recipient.slice(-4)}`;
}

/** Formats a duration as m:ss. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
