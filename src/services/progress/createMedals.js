import { z } from 'zod';
import { getStreakMedals, getTakeMedals, MEDAL_KINDS } from '../../domain/progress/medals';
import { createRecordStore } from '../storage/createRecordStore';

const medalKindSchema = z.enum(MEDAL_KINDS);

const MEDALS_FORMAT = {
  version: 1,
  schema: z.object({
    earnedAtByKind: z.partialRecord(medalKindSchema, z.string()).default({}),
    uncelebratedKinds: z.array(medalKindSchema).default([]),
  }),
};

/** Awards medals. `store` is `{earnedAtByKind, uncelebratedKinds}`. */
export function createMedals({ records, toasts, clock, songs, takes, practiceTime, course }) {
  const record = createRecordStore({ records, toasts }, 'medals', MEDALS_FORMAT);

  async function awardMedals(kinds) {
    const { earnedAtByKind, uncelebratedKinds } = record.store.getState();
    const newKinds = kinds.filter((kind) => !earnedAtByKind[kind]);
    if (newKinds.length === 0) return;
    const earnedAt = clock.getDate().toISOString();
    await record.update({
      earnedAtByKind: {
        ...earnedAtByKind,
        ...Object.fromEntries(newKinds.map((kind) => [kind, earnedAt])),
      },
      uncelebratedKinds: [...uncelebratedKinds, ...newKinds],
    });
  }

  function awardTakeMedals(take) {
    const isCourseExercise = songs.getSong(take.songId)?.collection === 'course';
    return awardMedals(getTakeMedals(take, { isCourseExercise }));
  }

  function awardUnitMedal() {
    if (course.describe().units.some((unit) => unit.completed)) awardMedals(['course_unit']);
  }

  async function load() {
    await record.load();
    // Subscribing any earlier could award, and save, over medals that are still being read.
    takes.onSaved(awardTakeMedals);
    course.store.subscribe(awardUnitMedal);
    practiceTime.store.subscribe(({ streak }) => awardMedals(getStreakMedals(streak)));
  }

  async function markCelebrated() {
    if (record.store.getState().uncelebratedKinds.length === 0) return;
    await record.update({ uncelebratedKinds: [] });
  }

  return { store: record.store, load, markCelebrated };
}
