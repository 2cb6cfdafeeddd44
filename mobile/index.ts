import './global.css';

import { registerRootComponent } from 'expo';

import '@/i18n';
import { App } from '@/App';
import { startCrashReports } from '@/services/crashReports/crashReports';

void startCrashReports();
registerRootComponent(App);
