import type { NoteColor } from '@/src/lib/data/notes';

/** Tailwind finds only class names that are written in full. */
export const NOTE_BACKGROUNDS: Record<NoteColor, string> = {
  neutral: 'bg-note-neutral',
  red: 'bg-note-red',
  orange: 'bg-note-orange',
  yellow: 'bg-note-yellow',
  green: 'bg-note-green',
  blue: 'bg-note-blue',
  purple: 'bg-note-purple',
  pink: 'bg-note-pink',
};
