import './global.css';

import { registerRootComponent } from 'expo';

import '@/i18n';
import { App } from '@/App';

registerRootComponent(App);
