import { type IContext } from '@leeward/server/platform/context';
import { afterAll } from 'vitest';

import { databaseUrlUnderTest } from './clinic';
import { addUser, type INewUser, issueTokens } from '../stand-in/controls';
import { type IDeployment, type ISignedUp, startDeployment } from '../stand-in/deployment';

export async function signUp(context: IContext, user: INewUser): Promise<ISignedUp> {
    const { id } = await addUser(context, user);
    return { id, ...(await issueTokens(context, id)) };
}

/** On the database under test, for the length of the test file. */
export async function openDeployment(): Promise<IDeployment> {
    const deployment = await startDeployment(await databaseUrlUnderTest());
    afterAll(deployment.close);
    return deployment;
}
