import { act, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { completeLessons, LESSONS } from '../../e2e/fixtures/courseTakes';
import { createTake } from '../../e2e/fixtures/takes';

describe('Home', () => {
  it('resumes the last song at its bar', async () => {
    const { services, navigationRef } = await renderApp();
    const songId = 'classic-fur-elise';
    const take = createTake({ songId, level: 'medium', resumeBar: 18, resumeDisplayNumber: 17 });
    await act(() => services.takes.saveTake(take));

    await press('Für Elise. Resume at bar 17');

    await screen.findByLabelText('End take');
    expect(navigationRef.getCurrentRoute().params).toEqual({
      songId,
      level: 'medium',
      startBar: 18,
    });
  });

  it('offers a finished song from the start', async () => {
    const { services } = await renderApp();
    await act(() => services.takes.saveTake(createTake({ songId: 'classic-fur-elise' })));

    expect(
      screen.getByRole('button', { name: 'Für Elise. Play from the start' })
    ).toBeOnTheScreen();
  });

  it('shows a streak of 0 on returning after a missed day', async () => {
    const { services, adapters } = await renderApp();
    await act(() => services.practiceTime.addSeconds(900));
    expect(screen.getByRole('button', { name: 'Streak: 1 day' })).toBeOnTheScreen();

    await openTab('Course');
    adapters.clock.setDate(new Date(2027, 0, 14, 9));
    await openTab('Home');

    expect(screen.getByRole('button', { name: 'Streak: 0 days' })).toBeOnTheScreen();
  });

  it('offers the classics once the course is finished', async () => {
    const { services } = await renderApp();
    await act(async () => {
      await services.entitlement.purchase('fermata.plus.yearly');
      await completeLessons(services.takes, LESSONS);
    });

    expect(screen.getByRole('button', { name: 'Choose a classic' })).toBeOnTheScreen();
  });
});
