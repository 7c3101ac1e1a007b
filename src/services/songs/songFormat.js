import { z } from 'zod';

export const SONG_KEY_PREFIX = 'song:';
export const MAX_TITLE_LENGTH = 120;

const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give the song a title.')
  .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`);

const levelSummarySchema = z.object({ difficulty: z.number(), noteCount: z.number() });

/** An imported song's summary. The musical fields are absent until it is first `ready`. */
export const SONG_FORMAT = {
  version: 1,
  schema: z.object({
    id: z.string(),
    title: titleSchema,
    source: z.literal('import'),
    sourceType: z.enum(['audio', 'pdf', 'musicxml', 'mxl', 'xml', 'midi', 'image']),
    status: z.enum(['uploading', 'processing', 'ready', 'failed']),
    errorCode: z.string().nullable(),
    createdAt: z.string(),
    remoteFileId: z.string().nullable(),
    confidence: z.number().nullable(),
    originalFileNames: z.array(z.string()),
    // Counts builds of the levels, and names the directory of the current one.
    revision: z.number(),
    // Set while a deletion is in progress, so that the next launch can finish it.
    isDeleted: z.boolean().optional(),
    composer: z.string().nullish(),
    bars: z.number().optional(),
    bpm: z.number().optional(),
    timeSig: z.string().optional(),
    keySig: z.string().optional(),
    levels: z
      .object({ easy: levelSummarySchema, medium: levelSummarySchema, pro: levelSummarySchema })
      .optional(),
    coverPitches: z.array(z.number()).optional(),
  }),
};

/** Returns the message that says what is wrong with `title`, or `null`. */
export function getTitleError(title) {
  return titleSchema.safeParse(title).error?.issues[0].message ?? null;
}
