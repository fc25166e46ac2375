import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createPhonePorts } from './src/adapters/phone/phone-ports.ts';
import { createXhrTransport } from './src/adapters/xhr-transport.ts';
import { createApp } from './src/create-app.tsx';

const transport = createXhrTransport(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

registerRootComponent(createApp({ ...createPhonePorts(), transport }));
