import { z } from 'zod';

import { MAX_TEMPO_PCT, MIN_TEMPO_PCT } from '../../domain/practice/tempo';

const getKey = (songId) => `practiceOptions:${songId}`;

const OPTIONS_FORMAT = {
  version: 1,
  schema: z.object({
    tempoPct: z.int().min(MIN_TEMPO_PCT).max(MAX_TEMPO_PCT).default(100),
    hands: z.enum(['L', 'R', 'both']).default('both'),
    waitMode: z.boolean().default(true),
    metronome: z.boolean().default(false),
    loop: z
      .tuple([z.int().min(1), z.int().min(1)])
      .nullable()
      .default(null),
  }),
};

/** The options with which each song was last practised. */
export function createPracticeOptions({ records, songs }) {
  songs.onRemove((song) => records.remove(getKey(song.id)));

  return {
    readOptions: async (songId) =>
      (await records.read(getKey(songId), OPTIONS_FORMAT)) ?? OPTIONS_FORMAT.schema.parse({}),
    saveOptions: (songId, options) => records.write(getKey(songId), OPTIONS_FORMAT, options),
  };
}
