import { act, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { completeLessons, createPieceTake, LESSONS } from '../../e2e/fixtures/courseTakes';

async function openCourseAfter(lessons) {
  const app = await renderApp();
  await act(() => completeLessons(app.services.takes, lessons));
  await openTab('Course');
  return app;
}

describe('Course', () => {
  it('shows finished, current and locked lessons', async () => {
    await openCourseAfter(LESSONS.slice(0, 1));

    for (const name of [
      'Find middle C. Completed',
      'Finger numbers. Up next',
      'Play in time. Locked',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('says which lesson to finish when a locked one is pressed', async () => {
    await openCourseAfter([]);

    await press('Play in time. Locked');

    expect(screen.getByText(/Finish “Find middle C” first/)).toBeOnTheScreen();
  });

  it('opens a paid lesson once the Paywall has been passed', async () => {
    await openCourseAfter(LESSONS.filter((lesson) => lesson.unit <= 3));

    await press('The treble clef. Needs Fermata Plus');
    await press('Subscribe');

    expect(await screen.findByRole('button', { name: 'Play the piece' })).toBeOnTheScreen();
  });

  it('closes an open paid lesson when the subscription expires', async () => {
    const { services, adapters } = await openCourseAfter(LESSONS.filter(({ unit }) => unit <= 3));
    await press('The treble clef. Needs Fermata Plus');
    await press('Subscribe');
    await screen.findByRole('button', { name: 'Play the piece' });
    adapters.billing.setOutcome('expired');
    await act(() => services.entitlement.restore());

    await press('Play the piece');

    expect(await screen.findByText('This lesson needs Fermata Plus')).toBeOnTheScreen();
  });

  it('leaves the classic of the last lesson free to practise', async () => {
    const { navigate } = await renderApp();

    await navigate('Practice', { songId: 'classic-minuet-in-g', level: 'pro' });

    expect(await screen.findByLabelText('End take')).toBeOnTheScreen();
  });

  it('opens the review as a loop of the weak bars', async () => {
    const { services, navigationRef } = await openCourseAfter([]);
    const take = createPieceTake(LESSONS[0], { accuracy: 70, perBarAccuracy: [100, 100, 40, 50] });
    await act(() => services.takes.saveTake(take));

    await press('Review');

    await screen.findByLabelText('End take');
    expect(navigationRef.getCurrentRoute().params.loop).toEqual([3, 4]);
  });
});
