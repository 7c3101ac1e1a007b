import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

// Takes are stored as rows, without field names, because Android caps the store at 6 MB.
const COLUMN_SCHEMAS = {
  level: z.enum(['easy', 'medium', 'pro']),
  startedAt: z.string(),
  durationSec: z.number(),
  tempoPct: z.number(),
  waitMode: z.boolean(),
  hands: z.enum(['L', 'R', 'both']),
  loopA: z.number().nullable(),
  loopB: z.number().nullable(),
  input: z.enum(['mic', 'onscreen', 'midi', 'computer']),
  hits: z.number(),
  misses: z.number(),
  extras: z.number(),
  meanTimingMs: z.number().nullable(),
  accuracy: z.number(),
  isComplete: z.boolean(),
  lessonId: z.string().nullable(),
  leftAccuracy: z.number().nullable(),
  rightAccuracy: z.number().nullable(),
  barCount: z.number(),
  firstScoredBarIndex: z.number(),
  // Base64 of one byte a bar, from the first scored bar to the last.
  barPercentages: z.string(),
};
const COLUMNS = Object.keys(COLUMN_SCHEMAS);
const UNSCORED_BAR = 255;

export const TAKE_PAGE_FORMAT = {
  version: 1,
  schema: z.array(z.tuple(Object.values(COLUMN_SCHEMAS))),
};

const bestTakeSchema = z
  .object({ accuracy: z.number(), tempoPct: z.number(), waitMode: z.boolean() })
  .optional();

export const TAKE_SUMMARY_FORMAT = {
  version: 1,
  schema: z.object({
    songId: z.string(),
    takeCount: z.number(),
    lastPractisedAt: z.string(),
    lastLevel: COLUMN_SCHEMAS.level,
    lastAccuracy: z.number(),
    resumeBar: z.number().nullable(),
    resumeDisplayNumber: z.number().nullable(),
    best: z.object({ easy: bestTakeSchema, medium: bestTakeSchema, pro: bestTakeSchema }),
  }),
};

export function encodeTake(take) {
  const bytes = take.perBarAccuracy.map((value) =>
    value === null ? UNSCORED_BAR : Math.round(value)
  );
  const barCount = bytes.length;
  while (bytes[bytes.length - 1] === UNSCORED_BAR) bytes.pop();
  const firstScoredBarIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte !== UNSCORED_BAR)
  );
  const fields = {
    ...take,
    leftAccuracy: take.perHandAccuracy.L,
    rightAccuracy: take.perHandAccuracy.R,
    barCount,
    firstScoredBarIndex,
    barPercentages: fromByteArray(Uint8Array.from(bytes.slice(firstScoredBarIndex))),
  };
  return COLUMNS.map((column) => fields[column] ?? null);
}

export function decodeTake(row, songId) {
  const { leftAccuracy, rightAccuracy, barCount, firstScoredBarIndex, barPercentages, ...fields } =
    Object.fromEntries(COLUMNS.map((column, columnIndex) => [column, row[columnIndex]]));
  const perBarAccuracy = new Array(barCount).fill(null);
  toByteArray(barPercentages).forEach((byte, offset) => {
    if (byte !== UNSCORED_BAR) perBarAccuracy[firstScoredBarIndex + offset] = byte;
  });
  return {
    ...fields,
    id: `${songId}:${fields.startedAt}`,
    songId,
    arrangementId: `${songId}:${fields.level}`,
    perBarAccuracy,
    perHandAccuracy: { L: leftAccuracy, R: rightAccuracy },
  };
}
