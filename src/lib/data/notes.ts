import { z } from 'zod';
import { compareStrings } from '@/common/text/compare-strings';
import { truncateText } from '@/common/text/truncate-text';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  type CollectionDefinition,
} from './collection-definition';
import type { Translation } from './history';

export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 20_000;
const TRANSLATION_TITLE_LENGTH = 40;

export const NOTE_COLORS = [
  'neutral',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
] as const;
export type NoteColor = (typeof NOTE_COLORS)[number];

const noteSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  body: createTextSchema(MAX_BODY_LENGTH),
  color: z.enum(NOTE_COLORS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  isApproximate: z.boolean().optional(),
});
export type Note = z.infer<typeof noteSchema>;
export type NoteContent = Omit<Note, 'id' | 'createdAt' | 'updatedAt'>;

export const EMPTY_NOTE_CONTENT: NoteContent = { title: '', body: '', color: 'neutral' };

export const notesCollection: CollectionDefinition<Note> = {
  schema: noteSchema,
  getKey: (note) => note.id,
  compare: (first, second) =>
    compareStrings(second.updatedAt, first.updatedAt) || compareStrings(first.id, second.id),
  resolveConflict: (local, incoming) => (incoming.updatedAt > local.updatedAt ? incoming : local),
};

export function isNoteEmpty({ title, body }: NoteContent): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}

export function createTranslationContent(translation: Translation): NoteContent {
  const { sourceText, resultText, isApproximate } = translation;
  return {
    title: truncateText(sourceText, TRANSLATION_TITLE_LENGTH).replace(/\s+/g, ' '),
    body: truncateText(`${sourceText}\n\n${resultText}`, MAX_BODY_LENGTH),
    color: 'neutral',
    isApproximate,
  };
}

/** Returns `notes` with the note `id` created or updated. Unchanged content keeps `updatedAt`. */
export function upsertNote(notes: Note[], id: string, content: NoteContent, time: Date): Note[] {
  const { title, body, color, isApproximate } = content;
  const existing = notes.find((note) => note.id === id);
  if (existing?.title === title && existing.body === body && existing.color === color) return notes;
  const updatedAt = time.toISOString();
  const createdAt = existing?.createdAt ?? updatedAt;
  return [
    { id, title, body, color, createdAt, updatedAt, isApproximate },
    ...notes.filter((note) => note !== existing),
  ];
}
