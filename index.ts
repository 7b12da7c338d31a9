import { registerRootComponent } from 'expo';
import { Diagnostics } from '@/services/diagnostics';
import { onUncaughtError } from '@/services/diagnostics/uncaught';
import App from './App';

onUncaughtError(() => Diagnostics.report('crash', { reason: 'uncaught' }));

registerRootComponent(App);
