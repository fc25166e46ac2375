import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserPorts } from '../client/src/adapters/browser/browser-ports.ts';
import { createApp } from '../client/src/create-app.tsx';
import { sampleAddressBook } from './sample-address-book.ts';

registerRootComponent(createApp({ ...createBrowserPorts(), addressBook: sampleAddressBook }));
