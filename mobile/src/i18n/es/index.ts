export { common } from './common';
export { crisis } from './crisis';
export { validation } from './validation';
