import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';

const EMAIL = 'learner@example.com';

async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function requestCode(email, prepareAdapters = () => {}) {
  const app = await renderApp();
  act(() => prepareAdapters(app.adapters));
  await openTab('Settings');
  await press('Sign in');
  await typeText('Email address', email);
  await press('Email me a code');
  return app.adapters.fakeServer;
}

async function signIn() {
  const server = await requestCode(` ${EMAIL} `);
  await typeText('Code', server.accounts.getCode(EMAIL).replace(/^.../, '$& '));
  await screen.findByRole('button', { name: 'Sign out' });
  return server;
}

test('a pasted code signs in and returns to Settings, which shows the address', async () => {
  await signIn();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('an invalid address is refused without a request', async () => {
  const server = await requestCode('learner');
  expect(screen.getByText(/Enter your email address/)).toBeOnTheScreen();
  expect(server.exchanges).toEqual([]);
});

test('an offline request says so and keeps the address', async () => {
  await requestCode(EMAIL, ({ network }) => network.setOnline(false));
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('after an incorrect code, a new code signs in', async () => {
  const server = await requestCode(EMAIL);
  await typeText('Code', '000000');
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();

  await press('Send a new code');
  await screen.findByText(/sent a new code/);
  await typeText('Code', server.accounts.getCode(EMAIL));
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('signing out offers sign-in again', async () => {
  await signIn();
  await press('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('deleting the account asks first', async () => {
  const server = await signIn();
  await press('Delete account');
  expect(server.countRequests('DELETE /account')).toBe(0);

  await press('Delete');
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(server.accounts.countSessions()).toBe(0);
});

test('Delete my data tells a signed-in user that the account keeps its uploads', async () => {
  await signIn();
  await press('Delete my data');
  expect(screen.getByText(/Your account keeps its uploads/)).toBeOnTheScreen();
});

test('Onboarding shows the account in place of sign-in once it has succeeded', async () => {
  const { adapters } = await renderApp({ settings: { hasOnboarded: false } });
  await press('Sign in (optional)');
  await typeText('Email address', EMAIL);
  await press('Email me a code');
  await screen.findByLabelText('Code');
  await typeText('Code', adapters.fakeServer.accounts.getCode(EMAIL));

  expect(await screen.findByText(`Your account: ${EMAIL}`)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in (optional)' })).toBeNull();
});
