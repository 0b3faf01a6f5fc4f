import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';
import './fonts.css';
import './page.css';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
