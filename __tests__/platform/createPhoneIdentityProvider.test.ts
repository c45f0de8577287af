import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createPhoneIdentityProvider } from '@/platform/phone/createPhoneIdentityProvider';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { Error: { CANCELED: '1001' }, Operation: { LOGIN: 1 }, performRequest: jest.fn() },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

function requestCredential(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPhoneIdentityProvider('web-client-id').requestCredential();
}

describe('on iOS', () => {
  const { performRequest } = appleAuth;
  const createAppleError = code => Object.assign(new Error(`AuthorizationError ${code}`), { code });

  it('returns the Apple token with its raw nonce, and no personal details', async () => {
    const proof = { identityToken: 'token', nonce: 'raw-nonce', authorizationCode: 'code' };
    performRequest.mockResolvedValue({ ...proof, user: '001234.abc', email: null });
    expect(await requestCredential('ios')).toEqual({ provider: 'apple', ...proof });
    expect(performRequest.mock.lastCall[0].requestedScopes).toEqual([]);
  });

  it('resolves to null on cancellation', async () => {
    performRequest.mockRejectedValue(createAppleError('1001'));
    expect(await requestCredential('ios')).toBeNull();
  });

  it('rejects on any other error', async () => {
    performRequest.mockRejectedValue(createAppleError('1000'));
    await expect(requestCredential('ios')).rejects.toThrow('1000');
  });

  it('rejects a response without a token', async () => {
    performRequest.mockResolvedValue({ identityToken: null });
    await expect(requestCredential('ios')).rejects.toThrow('no identityToken');
  });
});

describe('on Android', () => {
  it('returns a Google token issued for the web client', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user: { email: 'fan@example.com' } },
    });
    expect(await requestCredential('android')).toEqual({
      provider: 'google',
      identityToken: 'token',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client-id' });
  });

  it('resolves to null on cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await requestCredential('android')).toBeNull();
  });

  it('rejects a response without a token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
    await expect(requestCredential('android')).rejects.toThrow('no idToken');
  });
});
