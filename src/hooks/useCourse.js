import { useMemo } from 'react';
import { COURSE_UNITS } from '../content/course';
import { useServices } from '../contexts/ServicesContext';
import { describeCourse } from '../domain/progress/course';
import { useStore } from './useStore';

/** The course with the learner's results and locks. See `describeCourse`. */
export function useCourse() {
  const { course, entitlement } = useServices();
  const progress = useStore(course.store);
  const isSubscribed = useStore(entitlement.store, (state) => state.active);
  return useMemo(
    () => describeCourse(COURSE_UNITS, progress, isSubscribed),
    [progress, isSubscribed]
  );
}
