import { UNIT_1 } from './unit01';
import { UNIT_2 } from './unit02';
import { UNIT_3 } from './unit03';
import { UNIT_4 } from './unit04';
import { UNIT_5 } from './unit05';
import { UNIT_6 } from './unit06';
import { UNIT_7 } from './unit07';
import { UNIT_8 } from './unit08';
import { UNIT_9 } from './unit09';
import { UNIT_10 } from './unit10';

const LESSON_MINUTES = 8;
const UNIT_DEFINITIONS = [
  UNIT_1,
  UNIT_2,
  UNIT_3,
  UNIT_4,
  UNIT_5,
  UNIT_6,
  UNIT_7,
  UNIT_8,
  UNIT_9,
  UNIT_10,
];

/** The units in order. Each lesson has a piece of its own, whose `songId` is also the lesson's id. */
export const COURSE_UNITS = UNIT_DEFINITIONS.map((unit, unitIndex) => ({
  ...unit,
  number: unitIndex + 1,
  lessons: unit.lessons.map((lesson, lessonIndex) => ({
    id: lesson.songId,
    unit: unitIndex + 1,
    order: lessonIndex + 1,
    level: 'pro',
    targetMinutes: LESSON_MINUTES,
    ...lesson,
  })),
}));
