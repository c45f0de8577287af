import { DOMParser } from '@xmldom/xmldom';
import { existsSync, readFileSync } from 'node:fs';
import plist from 'plist';

/** Maps each permission that the app may declare to the package that needs it. */
type PermissionTable = Record<string, string>;

const ANDROID_PERMISSIONS: PermissionTable = {
  'android.permission.INTERNET': 'expo-file-system',
  'android.permission.ACCESS_NETWORK_STATE': '@react-native-community/netinfo',
  'android.permission.POST_NOTIFICATIONS': 'expo-notifications',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'expo-notifications',
};

const IOS_USAGE_STRINGS: PermissionTable = {
  NSCameraUsageDescription: 'react-native-image-picker',
  // The share sheet's Save Image action runs in the app's process.
  NSPhotoLibraryAddUsageDescription: 'react-native-share',
  // Never prompted for, but the App Store requires it of any binary that links PhotoKit.
  NSPhotoLibraryUsageDescription: 'react-native-image-picker',
};

const IOS_PERMISSION_HANDLERS: PermissionTable = { Camera: 'react-native-permissions' };

const IOS_ENTITLEMENTS: PermissionTable = {
  'com.apple.developer.applesignin': '@invertase/react-native-apple-authentication',
};

/** Checks the app's manifest merged with those of `linkedPackages`, but not of Maven artifacts. */
export function checkAndroidPermissions(
  bundledPackages: Set<string>,
  linkedPackages: Set<string>,
): string[] {
  const elements = [
    'android/app/src/main/AndroidManifest.xml',
    ...[...linkedPackages].map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
  ]
    .filter(existsSync)
    .flatMap(readPermissionElements);
  const removedNames = elements.filter(element => element.isRemoved).map(element => element.name);
  const declaredNames = elements
    .map(element => element.name)
    .filter(name => !removedNames.includes(name));
  return comparePermissions(declaredNames, ANDROID_PERMISSIONS, bundledPackages);
}

export function checkIosPermissions(bundledPackages: Set<string>): string[] {
  const info = readPlist('ios/Bleacherbook/Info.plist');
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]);
  const entitlementKeys = Object.keys(readPlist('ios/Bleacherbook/Bleacherbook.entitlements'));
  const handlerList = /^setup_permissions\((.*?)\)/ms.exec(readFileSync('ios/Podfile', 'utf8'));
  const handlerNames = handlerList?.[1].match(/\w+/g) ?? [];
  return [
    ...comparePermissions(usageKeys, IOS_USAGE_STRINGS, bundledPackages),
    ...comparePermissions(entitlementKeys, IOS_ENTITLEMENTS, bundledPackages),
    ...comparePermissions(handlerNames, IOS_PERMISSION_HANDLERS, bundledPackages),
  ];
}

export function comparePermissions(
  declaredNames: string[],
  table: PermissionTable,
  bundledPackages: Set<string>,
): string[] {
  const requiredNames = Object.keys(table).filter(name => bundledPackages.has(table[name]));
  return [
    ...requiredNames
      .filter(name => !declaredNames.includes(name))
      .map(name => `${name} is required by ${table[name]}, but not declared`),
    ...[...new Set(declaredNames)]
      .filter(name => !requiredNames.includes(name))
      .map(name => `${name} is declared, but unused`),
  ];
}

function readPlist(path: string): plist.PlistObject {
  return plist.parse(readFileSync(path, 'utf8')) as plist.PlistObject;
}

function readPermissionElements(manifestPath: string): { name: string; isRemoved: boolean }[] {
  const manifest = new DOMParser().parseFromString(readFileSync(manifestPath, 'utf8'), 'text/xml');
  return Array.from(manifest.getElementsByTagName('uses-permission'), element => ({
    name: element.getAttribute('android:name') ?? '',
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));
}
