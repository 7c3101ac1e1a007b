import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '../App';
import { createFakeBilling } from './fakeBilling';
import { createFontScaleSetter } from './standIns/browserFontScale';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

/** The phone's own adapters, with the API on the computer that runs Metro. */
function createPhoneAdapters() {
  const { deviceAdapters } = require('../src/adapters/deviceAdapters');
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return { ...deviceAdapters, apiUrl: `http://${hostname}:${API_PORT}` };
}

/** Stand-ins for the browser. The page's `apiPort` query parameter selects another local API. */
function createPreviewAdapters() {
  const { createBrowserAdapters } = require('./standIns/createBrowserAdapters');
  const apiPort = new URLSearchParams(location.search).get('apiPort') ?? API_PORT;
  return { ...createBrowserAdapters(), apiUrl: `http://${location.hostname}:${Number(apiPort)}` };
}

const platformAdapters = Platform.OS === 'web' ? createPreviewAdapters() : createPhoneAdapters();
const adapters = { ...platformAdapters, billing: createFakeBilling(platformAdapters) };
const { App, runtime, navigationRef } = createApp(adapters);

// For the debugger's console, browser tests and screenshots.
globalThis.fermata = {
  adapters,
  navigationRef,
  ...(Platform.OS === 'web' && { setFontScale: createFontScaleSetter() }),
  get services() {
    return runtime.store.getState().services;
  },
};

registerRootComponent(App);
