import { runServer } from './run-server';

runServer(process.env);
