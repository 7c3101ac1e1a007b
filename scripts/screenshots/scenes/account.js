import { stallMethod } from '../support/injectFaults';

const EMAIL = 'learner.with.a.very.long.address@students.example.com';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };
// Its payload is {"exp":9999999999}.
const ACCESS_TOKEN = 'e30.eyJleHAiOjk5OTk5OTk5OTl9.unsigned';

function stubResponse(page, path, status, json) {
  return page.route(`**${path}`, (route) => route.fulfill({ status, json, headers: CORS_HEADERS }));
}

async function requestCode({ page, navigate, press }) {
  await navigate('SignIn');
  await page.getByLabel('Email address').fill(EMAIL);
  await press('Email me a code');
}

async function openCodeStep(preview) {
  await stubResponse(preview.page, '/auth/request-code', 204);
  await requestCode(preview);
  await preview.waitForText('Check your email');
}

async function signIn(preview) {
  const { page, press, getControl } = preview;
  const tokens = { accessToken: ACCESS_TOKEN, refreshToken: 'unused', email: EMAIL };
  await stubResponse(page, '/auth/verify', 200, tokens);
  await stubResponse(page, '/files', 200, { files: [] });
  await press('Settings', 'tab');
  await openCodeStep(preview);
  await page.getByLabel('Code', { exact: true }).fill('482913');
  await getControl('Delete account').waitFor();
  await page.evaluate(() => globalThis.fermata.services.toasts.dismiss());
}

export const scenes = {
  'account-email': {
    async run({ navigate, waitForText }) {
      await navigate('SignIn');
      await waitForText('Take your songs with you');
    },
  },
  'account-sending': {
    async run(preview) {
      await stallMethod(preview, 'services.account.requestCode');
      await requestCode(preview);
    },
  },
  'account-offline': {
    async run(preview) {
      await preview.context.setOffline(true);
      await requestCode(preview);
      await preview.waitForText('Check your connection');
    },
  },
  'account-incorrect-code': {
    async run(preview) {
      await stubResponse(preview.page, '/auth/verify', 400, { errorCode: 'invalid_code' });
      await openCodeStep(preview);
      await preview.page.getByLabel('Code', { exact: true }).fill('482913');
      await preview.waitForText('wrong or has expired');
    },
  },
  'account-signed-in': { run: signIn, topText: 'Account' },
  'account-delete': {
    async run(preview) {
      await signIn(preview);
      await preview.press('Delete account');
    },
  },
};
