import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/shell/App';
import { startApp } from './src/shell/start';

// Outside any component, because a notification's button can start the app with no screen.
startApp();
AppRegistry.registerComponent(name, () => App);
