// The entry point on every platform.

import './src/services/validation';
import { registerRootComponent } from 'expo';
import { App } from './src/shell/App';

registerRootComponent(App);
