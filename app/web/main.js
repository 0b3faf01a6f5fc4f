import './withoutEval';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';
import './fonts.css';
import './page.css';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// A browser that refuses the worker, as in some private windows, still runs the app online.
if (!__DEV__) navigator.serviceWorker?.register('/serviceWorker.js').catch(() => {});
