import {
  checkAndroidPermissions,
  comparePermissions,
} from '../../scripts/release/checkPermissions';

const TABLE = { NSCameraUsageDescription: 'picker' };

it('reports a missing usage string', () => {
  expect(comparePermissions([], TABLE, new Set(['picker']))).toEqual([
    'NSCameraUsageDescription is required by picker, but not declared',
  ]);
});

it('reports a permission that no package needs', () => {
  expect(comparePermissions(['NSLocationWhenInUseUsageDescription'], TABLE, new Set())).toEqual([
    'NSLocationWhenInUseUsageDescription is declared, but unused',
  ]);
});

it('reports the Android permissions of a package that is no longer bundled', () => {
  const packages = new Set(['expo-file-system', 'expo-notifications']);
  expect(checkAndroidPermissions(packages, packages)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE is declared, but unused',
  ]);
});
