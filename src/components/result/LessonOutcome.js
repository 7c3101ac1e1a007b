import CircleCheck from 'lucide-react-native/icons/circle-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { isCompleteLessonTake, PASS_ACCURACY } from '../../domain/progress/course';
import Banner from '../Banner';

function describeRequirement(lesson, take) {
  if (isCompleteLessonTake(lesson, take)) return `Reach ${PASS_ACCURACY}% to finish this lesson.`;
  const hands = lesson.hands === 'both' ? ' with both hands' : '';
  return `Play every bar${hands} and reach ${PASS_ACCURACY}% to finish this lesson.`;
}

export function isPassingTake(lesson, take) {
  return isCompleteLessonTake(lesson, take) && take.accuracy >= PASS_ACCURACY;
}

/** What `take` means for its course `lesson`. */
export default function LessonOutcome({ course, lesson, take }) {
  if (!lesson.completed) {
    const message = describeRequirement(lesson, take);
    return <Banner icon={GraduationCap} title={lesson.title} message={message} />;
  }

  const nextLesson = course.currentLesson;
  const unit = course.units[lesson.unit - 1];
  const hasFinishedUnit = unit.completed && lesson.order === unit.lessons.length;
  const passedTitle = hasFinishedUnit ? `Unit ${unit.number} complete` : 'Lesson complete';

  return (
    <Banner
      icon={CircleCheck}
      tone="success"
      title={isPassingTake(lesson, take) ? passedTitle : 'You’ve already finished this lesson'}
      message={
        nextLesson ? `Up next: ${nextLesson.title}` : 'That’s the whole course. Well played.'
      }
    />
  );
}
