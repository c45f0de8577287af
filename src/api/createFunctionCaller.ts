import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallableName, CallableRequest, CallableResponse } from '@/domain/cloud/callables';

import { throwCloudError } from './cloudErrors';

const DEFAULT_TIMEOUT_MS = 60_000;
/** Account deletion removes every document and image of the account. */
const ACCOUNT_DELETION_TIMEOUT_MS = 540_000;

/** Calls a Cloud Function. Rejects with a `RefusedError` or a `ConnectionError`. */
export type FunctionCaller = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

export function createFunctionCaller(functions: Functions): FunctionCaller {
  return async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
    const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
      timeout: name === 'deleteAccount' ? ACCOUNT_DELETION_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
    });
    const { data } = await callable(request).catch(throwCloudError);
    return data;
  };
}
