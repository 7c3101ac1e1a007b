import { planSession } from '../../domain/progress/sessionPlan';
import { useCourse } from '../../hooks/useCourse';
import AppText from '../AppText';
import { STEP_DETAILS } from '../course/sessionSteps';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

/** How a daily session is spent. */
export default function SessionPreview() {
  return (
    <ListSection>
      {planSession(useCourse(), {}).map(({ kind, targetMinutes }) => (
        <ListRow
          key={kind}
          icon={STEP_DETAILS[kind].icon}
          title={STEP_DETAILS[kind].title}
          detail={STEP_DETAILS[kind].purpose}
          trailing={<AppText variant="secondary">{targetMinutes} min</AppText>}
        />
      ))}
    </ListSection>
  );
}
