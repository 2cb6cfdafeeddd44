export { US_STATES as usStates } from '@leeward/core/intake/states';
