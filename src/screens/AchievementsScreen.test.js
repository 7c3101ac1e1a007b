import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createTake } from '../../e2e/fixtures/takes';

describe('Achievements', () => {
  it('starts with six locked medals and no history', async () => {
    const { navigate } = await renderApp();
    await navigate('Achievements');

    expect(screen.getAllByLabelText(/\. Locked\. /)).toHaveLength(6);
    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  });

  it('marks practised days on the calendar', async () => {
    const { services, adapters, navigate } = await renderApp();
    await act(() => services.practiceTime.addSeconds(900));
    adapters.clock.setDate(new Date(2027, 0, 13, 9));
    await act(() => services.practiceTime.addSeconds(360));
    await navigate('Achievements');

    expect(screen.getByLabelText(/12 January 2027 goal met/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/13 January 2027 6 minutes/)).toBeOnTheScreen();
  });

  it('pages the calendar back, but not past the current month', async () => {
    const { navigate } = await renderApp();
    await navigate('Achievements');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

    await press('Previous month');

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeEnabled();
  });

  it('names a loop by its printed bar numbers', async () => {
    const { services, navigate } = await renderApp();
    const take = createTake({ songId: 'classic-fur-elise', loopA: 4, loopB: 5 });
    await act(() => services.takes.saveTake(take));
    await navigate('Achievements');

    expect(await screen.findByText(/bars 3–4/)).toBeOnTheScreen();
  });

  it('reads the takes again after a failure', async () => {
    const { services, navigate } = await renderApp();
    await act(() => services.takes.saveTake(createTake({ songId: 'classic-fur-elise' })));
    jest.spyOn(services.takes, 'listTakes').mockRejectedValueOnce(new Error('I/O error'));
    await navigate('Achievements');

    await press('Try again');

    expect(await screen.findByText('84.8%')).toBeOnTheScreen();
  });

  it('charts the accuracy of the last practised song', async () => {
    const { services, navigate } = await renderApp();
    for (const accuracy of [61, 74.4]) {
      await act(() =>
        services.takes.saveTake(createTake({ songId: 'classic-fur-elise', accuracy }))
      );
    }
    await navigate('Achievements');

    expect(await screen.findByLabelText('Accuracy, oldest take first: 61%, 74%')).toBeOnTheScreen();
    expect(screen.getByLabelText('First take. Earned 12 Jan 2027')).toBeOnTheScreen();
  });
});
