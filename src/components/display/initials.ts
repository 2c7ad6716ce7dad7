import type {Tone} from '../../theme';

const NAME_TONES: readonly Tone[] = [
  'orange',
  'teal',
  'success',
  'warning',
  'purple',
  'info',
  'primary',
];

/** Returns the first character of each of the first two words, skipping ASCII punctuation. */
export function getInitials(name: string): string {
  const words = name
    .replace(/[!-/:-@[-`{-~]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the same tone for the same `name` on every device. */
export function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[hash % NAME_TONES.length] ?? 'primary';
}
