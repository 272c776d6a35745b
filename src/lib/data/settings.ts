import { z } from 'zod';
import { directionSchema } from '@/common/api/contract';
import type { CollectionDefinition } from './collection-definition';

export const THEMES = ['system', 'light', 'dark'] as const;
export const APP_LANGUAGES = ['system', 'en', 'gu'] as const;
export const TEXT_SIZE_RANGE = { min: 14, max: 28, step: 1 };
export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5, step: 0.1 };

const settingsSchema = z.object({
  theme: z.enum(THEMES),
  textSize: z.int().min(TEXT_SIZE_RANGE.min).max(TEXT_SIZE_RANGE.max),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  autoSpeak: z.boolean(),
  saveHistory: z.boolean(),
  lastDirection: directionSchema,
  language: z.enum(APP_LANGUAGES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  textSize: 18,
  speechRate: 1,
  autoSpeak: true,
  saveHistory: true,
  lastDirection: 'en-gu',
  language: 'system',
};

/** The collection holds one record, or none until a setting changes. */
export const settingsCollection: CollectionDefinition<Settings> = {
  schema: settingsSchema,
  getKey: () => 'settings',
  compare: () => 0,
  resolveConflict: (_local, stored) => stored,
};

export function getSettings(records: Settings[]): Settings {
  return records[0] ?? DEFAULT_SETTINGS;
}
