import { registerApp } from './src/bootstrap/registerApp';
import { createNativeDependencies } from './src/platform/createNativeDependencies';
import { readServerSettings } from './src/platform/serverSettings';

void registerApp(createNativeDependencies(readServerSettings()));
