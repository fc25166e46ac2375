import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createPhonePorts } from '../client/src/adapters/phone/phone-ports.ts';
import { createXhrTransport } from '../client/src/adapters/xhr-transport.ts';
import { createApp } from '../client/src/create-app.tsx';

// Plain HTTP without pinning, to the machine that serves the bundle.
const transport = createXhrTransport(`http://${Constants.expoConfig?.hostUri}`);

registerRootComponent(createApp({ ...createPhonePorts(), transport }));
