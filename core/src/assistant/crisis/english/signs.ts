import { BURDEN, HOPELESSNESS } from './despair';
import { GOODBYES } from './goodbyes';
import { ATTEMPTS, PLANS_AND_MEANS } from './plans';
import { NOT_SAFE, SELF_HARM } from './selfHarm';
import { NOT_WANTING_TO_BE_HERE, WANTING_TO_DIE } from './wantingToDie';

export const ENGLISH_SIGNS = [
    WANTING_TO_DIE,
    NOT_WANTING_TO_BE_HERE,
    SELF_HARM,
    NOT_SAFE,
    BURDEN,
    HOPELESSNESS,
    GOODBYES,
    PLANS_AND_MEANS,
    ATTEMPTS,
];
