import type { CallableRequest, CallableResponse } from '@/domain/cloud/callables';

import type { Dependencies } from '../dependencies';
import { identifyUser } from './userIds';

export async function createSignInToken(
  { auth, identityVerifier }: Dependencies,
  credential: CallableRequest<'createSignInToken'>,
): Promise<CallableResponse<'createSignInToken'>> {
  const userId = await identifyUser(identityVerifier, credential);
  return { userId, customToken: await auth.createCustomToken(userId) };
}
