import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createDeviceDependencies } from '@/src/adapters/createDeviceDependencies';

void SplashScreen.preventAutoHideAsync();

const dependencies = createDeviceDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
