import { useState } from 'react';
import InputCheck from '../components/input/InputCheck';
import { EXPERIENCE_OPTIONS } from '../components/onboarding/experienceOptions';
import OptionGroup from '../components/onboarding/OptionGroup';
import QuestionStep from '../components/onboarding/QuestionStep';
import SessionPreview from '../components/onboarding/SessionPreview';
import WelcomeStep from '../components/onboarding/WelcomeStep';
import ReminderSection from '../components/settings/ReminderSection';
import { INPUT_OPTIONS } from '../constants/inputOptions';
import { useServices } from '../contexts/ServicesContext';
import { GOAL_MINUTES } from '../domain/progress/dailyGoal';
import { useStore } from '../hooks/useStore';

const PHRASES_BY_EXPERIENCE = { none: 'middleC', some: 'leftHand', confident: 'bothHands' };

export default function OnboardingScreen() {
  const { settings, inputs, course } = useServices();
  const input = useStore(settings.store, (state) => state.defaultInput);
  const experience = useStore(course.store, (state) => state.experience);
  const [stepIndex, setStepIndex] = useState(-1);
  const handleNext = () => setStepIndex(stepIndex + 1);

  const steps = [
    {
      phrase: 'bothHands',
      title: 'How will you play?',
      message: 'You can change this at any time in Settings.',
      children: (
        <OptionGroup
          label="Input"
          options={INPUT_OPTIONS.filter(({ value }) => value !== 'computer')}
          value={input}
          onChange={inputs.selectInput}
        />
      ),
    },
    input !== 'onscreen' && {
      phrase: 'middleC',
      title: 'Let’s hear your piano',
      message: 'Not near it right now? Continue, and set it up later.',
      children: <InputCheck input={input} />,
    },
    {
      phrase: PHRASES_BY_EXPERIENCE[experience],
      title: 'Have you played before?',
      message: 'We’ll start you in the right place. Earlier lessons stay open.',
      children: (
        <OptionGroup
          label="Experience"
          options={EXPERIENCE_OPTIONS}
          value={experience}
          onChange={course.setExperience}
        />
      ),
    },
    {
      title: `${GOAL_MINUTES} minutes a day`,
      message: 'A little every day beats an hour on Sunday. Meet your goal to build a streak.',
      children: (
        <>
          <SessionPreview />
          <ReminderSection />
        </>
      ),
      actionTitle: 'Start playing',
      onContinue: () => settings.update({ hasOnboarded: true }),
    },
  ].filter(Boolean);

  if (stepIndex < 0) return <WelcomeStep onContinue={handleNext} />;
  return (
    <QuestionStep
      key={stepIndex}
      progress={(stepIndex + 1) / steps.length}
      onBack={() => setStepIndex(stepIndex - 1)}
      onContinue={handleNext}
      {...steps[stepIndex]}
    />
  );
}
