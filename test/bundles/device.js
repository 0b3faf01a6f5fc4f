import fs from 'node:fs';
import vm from 'node:vm';
import { removeWhatHermesLacks } from '../support/hermes.js';
import { createDisplay } from './display.js';
import { lenient, nativeModules } from './nativeModules.js';

const WARNING = 2;

// It takes worklets and runs none.
const uiThread = lenient({ getStaticFeatureFlag: () => false }, () => ({}));

/** Runs a release bundle with no globals but those that React Native's host gives it. */
export function launch(bundle, { platform, serverUrl, backend, fail }) {
  const display = createDisplay();
  const callable = {};
  const emit = (...event) => setImmediate(() => callable.RCTDeviceEventEmitter().emit(...event));

  const host = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => (callable[name] = load),
    // The gradient predates Fabric, so the host describes it.
    RN$LegacyInterop_UIManager_getConstants: () => ({ BVLinearGradient: { NativeProps: {} } }),
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: nativeModules({ platform, serverUrl, backend, emit, fail }),
    nativeFabricUIManager: lenient(display.uiManager, () => {}),
    nativeLoggingHook: (message, level) => level >= WARNING && fail(message),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: uiThread,
    __reanimatedModuleProxy: uiThread,
    setTimeout: (...timer) => Number(setTimeout(...timer)),
    setInterval: (...timer) => Number(setInterval(...timer)),
    requestAnimationFrame: draw => Number(setTimeout(() => draw(performance.now()), 16)),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  });
  removeWhatHermesLacks(vm.runInContext('Intl', host));
  vm.runInContext(fs.readFileSync(bundle, 'utf8'), host, { filename: bundle });
  host.RN$AppRegistry.runApplication('Brolga', { rootTag: 1, initialProps: {}, fabric: true });
  return { ...display, openLink: url => emit('url', { url }) };
}
