import { expo } from './expo';

void expo(['start', 'dev', '--dev-client', '--scheme', 'rodestead', ...process.argv.slice(2)]);
