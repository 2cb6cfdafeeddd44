export { account } from './account';
export { app } from './app';
export { auth } from './auth';
export { common } from './common';
export { crisis } from './crisis';
export { dictation } from './dictation';
export { matching } from './matching';
export { validation } from './validation';
