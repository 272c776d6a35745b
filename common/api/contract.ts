import { z } from 'zod';

/** Maximum translation input, in the unit of `countCharacters`. */
export const MAX_TEXT_LENGTH = 5000;
export const MAX_RECORDING_SECONDS = 60;
/** Maximum long edge of an image that the app uploads, in pixels. */
export const MAX_IMAGE_EDGE = 1600;

export const directionSchema = z.enum(['en-gu', 'gu-en']);
export type Direction = z.infer<typeof directionSchema>;

export const translateRequestSchema = z.object({
  text: z.string().regex(/\S/, 'text must not be blank'),
  direction: directionSchema,
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const translateResponseSchema = z.object({
  text: z.string().regex(/\S/, 'text must not be blank'),
  isApproximate: z.boolean().optional(),
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

export const transcribeResponseSchema = z.object({ transcript: z.string() });
export type TranscribeResponse = z.infer<typeof transcribeResponseSchema>;

export const ocrResponseSchema = z.object({ text: z.string() });
export type OcrResponse = z.infer<typeof ocrResponseSchema>;

export const defineResponseSchema = z.object({
  senses: z.array(
    z.object({
      partOfSpeech: z.enum(['noun', 'verb', 'adjective', 'adverb']),
      definition: z.string(),
      examples: z.array(z.string()),
    }),
  ),
});
export type DefineResponse = z.infer<typeof defineResponseSchema>;

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The `code` of the 503 that `/transcribe` returns when no speech model is configured. */
export const SPEECH_MODEL_MISSING_CODE = 'speech_model_missing';
