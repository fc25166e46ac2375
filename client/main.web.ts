import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { openAppCache } from './src/adapters/browser/app-cache.ts';
import { createBrowserPorts } from './src/adapters/browser/browser-ports.ts';
import { createApp } from './src/create-app.tsx';

registerRootComponent(createApp({ ...createBrowserPorts(), appCache: openAppCache() }));
