import '@expo/metro-runtime';
import { parsePins } from '@crm/domain/api/pins';
import { registerRootComponent } from 'expo';
import { createPhonePorts } from './src/adapters/phone/phone-ports.ts';
import { createPhoneTransport } from './src/adapters/phone/pinned-transport.ts';
import { createApp } from './src/create-app.tsx';

// metro.config.js refuses to build this file without valid values.
const transport = createPhoneTransport(
  process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  parsePins(process.env.EXPO_PUBLIC_SERVER_PINS ?? ''),
);

registerRootComponent(createApp({ ...createPhonePorts(), transport }));
