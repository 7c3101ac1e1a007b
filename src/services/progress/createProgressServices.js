import { COURSE_UNITS } from '../../content/course';
import { createEntitlement } from '../billing/createEntitlement';
import { createCourse } from './createCourse';
import { createMedals } from './createMedals';
import { createPracticeTime } from './createPracticeTime';
import { createReminder } from './createReminder';

/** Builds the subscription and progress services, in the order in which they must load. */
export function createProgressServices(dependencies) {
  const entitlement = createEntitlement(dependencies);
  const practiceTime = createPracticeTime(dependencies);
  const course = createCourse({ ...dependencies, entitlement, units: COURSE_UNITS });

  return {
    entitlement,
    practiceTime,
    course,
    medals: createMedals({ ...dependencies, practiceTime, course }),
    reminder: createReminder({ ...dependencies, practiceTime }),
  };
}
