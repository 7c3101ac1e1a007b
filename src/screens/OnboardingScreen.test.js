import { screen } from '@testing-library/react-native';
import { playKey } from '../../dev/testing/practiceDriver';
import { press, renderApp } from '../../dev/testing/renderApp';
import { getBuiltinSource } from '../content/catalogue';

const renderFirstLaunch = () => renderApp({ settings: { hasOnboarded: false } });

describe('Onboarding', () => {
  it('takes a beginner to a finished first tune and on to the next lesson', async () => {
    const { adapters } = await renderFirstLaunch();
    for (const name of ['Get started', 'Continue', 'Continue', 'Start playing', 'Start lesson']) {
      await press(name);
    }
    expect(await screen.findByLabelText(/^Keyboard: finger 1 on C4/)).toBeOnTheScreen();

    await press('Play the piece');
    await screen.findByLabelText('End take');
    for (const { pitch } of getBuiltinSource('course-first-steps').notes) {
      await playKey(pitch);
      adapters.clock.advance(4000);
    }
    expect(await screen.findByText('Lesson complete')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'New medals: First take, 90% take. Dismiss' })
    ).toBeOnTheScreen();

    await press('Next lesson');
    expect(await screen.findByRole('heading', { name: 'Finger numbers' })).toBeOnTheScreen();
  });

  it('saves the input and starts an experienced player at unit 3', async () => {
    const { services } = await renderFirstLaunch();
    await press('Get started');
    await press('Microphone', 'radio');
    await press('Continue');
    expect(await screen.findByText('Play middle C')).toBeOnTheScreen();
    await press('Continue');
    await press('I’ve played before', 'radio');
    await press('Continue');
    await press('Start playing');

    expect(await screen.findByText('Today · Unit 3')).toBeOnTheScreen();
    expect(services.settings.store.getState().defaultInput).toBe('mic');
  });
});
