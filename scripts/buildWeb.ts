import { buildWebApp } from './webApp';

await buildWebApp();
