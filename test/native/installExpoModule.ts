// The files of this directory replace native modules only, so each library's own JavaScript runs in the tests.
// Import a fake before the code that loads its library.
import type { NativeModule } from 'expo';

const expoModulesCore = jest.requireMock('expo-modules-core');
// The preset's ExpoGo module would make each library behave as it does in the Expo Go app.
const fakeModules = new Map<string, unknown>([['ExpoGo', null]]);

for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const findPresetMock = expoModulesCore[lookupName];
  expoModulesCore[lookupName] = (name: string) =>
    fakeModules.has(name) ? fakeModules.get(name) : findPresetMock(name);
}

export function installExpoModule<Members extends object>(
  name: string,
  members: Members,
): Members & InstanceType<typeof NativeModule> {
  const fakeModule = Object.assign(
    new expoModulesCore.NativeModule(),
    { __expo_module_name__: name },
    members,
  );
  fakeModules.set(name, fakeModule);
  return fakeModule;
}
