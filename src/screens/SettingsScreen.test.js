import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { completeLessons, LESSONS } from '../../e2e/fixtures/courseTakes';

async function openSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

describe('Settings', () => {
  it('keeps the theme and haptics for the next launch', async () => {
    const { adapters } = await openSettings();
    await press('Light', 'radio');
    await press('Haptics', 'switch');

    await renderApp({ adapters });
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  });

  it('schedules the reminder at the chosen time', async () => {
    const { adapters } = await openSettings();

    await press('Daily reminder', 'switch');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Reminder time'), '19:45'));

    expect(adapters.notifications.getScheduled()[0].date).toEqual(new Date(2027, 0, 12, 19, 45));
  });

  it('explains a denied notification permission', async () => {
    const { adapters } = await openSettings();
    adapters.notifications.setPermitted(false);

    await press('Daily reminder', 'switch');

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const { adapters } = await openSettings();
    await adapters.billing.purchase('fermata.plus.yearly');

    await press('Restore purchases');

    expect(screen.getByText('Active until 12 January 2028')).toBeOnTheScreen();
  });

  it('deletes progress and reminders after a confirmation, and returns to Onboarding', async () => {
    const { adapters, services } = await openSettings();
    await act(() => completeLessons(services.takes, LESSONS.slice(0, 1)));
    await press('Daily reminder', 'switch');

    await press('Delete my data');
    await press('Delete data');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(adapters.notifications.getScheduled()).toEqual([]);
    await renderApp({ adapters });
    expect(screen.getByText('Find middle C')).toBeOnTheScreen();
    expect(screen.getByText('Medals to earn')).toBeOnTheScreen();
  });

  it('reports data that could not be deleted', async () => {
    const { adapters } = await openSettings();
    jest.spyOn(adapters.files, 'remove').mockRejectedValueOnce(new Error('I/O error'));

    await press('Delete my data');
    await press('Delete data');

    expect(await screen.findByText(/couldn’t delete all of your data/)).toBeOnTheScreen();
  });

  it('shows credits and licence texts on About', async () => {
    await openSettings();

    await press('About Fermata');
    expect(screen.getByText(/Alexander Holm, CC BY 3\.0/)).toBeOnTheScreen();
    await press('moment');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
