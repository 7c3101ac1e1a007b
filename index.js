import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './App';
import { deviceAdapters } from './src/adapters/deviceAdapters';

const { App } = createApp({ ...deviceAdapters, apiUrl: Constants.expoConfig.extra.apiUrl });

registerRootComponent(App);
