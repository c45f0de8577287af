import { summarizeSync } from '@/domain/syncSummary';

const SYNCED = {
  isSignedIn: true,
  isOnline: true,
  isCurrent: true,
  pendingCount: 0,
  failedCount: 0,
};

it.each([
  [{}, 'synced', null],
  [{ isCurrent: false }, 'connecting', null],
  [{ pendingCount: 1200 }, 'uploading', '1,200 changes waiting to sync'],
  [{ isOnline: false, failedCount: 2 }, 'offline', '2 changes couldn’t sync'],
  [
    { isSignedIn: false, isOnline: false, pendingCount: 1 },
    'signedOut',
    '1 change waiting to sync',
  ],
  [
    { failedCount: 1, pendingCount: 2 },
    'failed',
    '1 change couldn’t sync, 2 changes waiting to sync',
  ],
])('summarizes %j as %s', (changes, phase, queueText) => {
  expect(summarizeSync({ ...SYNCED, ...changes })).toEqual({ phase, queueText });
});
