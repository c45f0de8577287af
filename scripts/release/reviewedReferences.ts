/** References to missing APIs, by package, that have no `typeof` test but cannot fail on a phone. */
export const REVIEWED_REFERENCES: Record<string, string[]> = {
  // Reached only in a browser or in Jest.
  'expo-asset': ['Image'],
  'react-native-image-picker': ['Image', 'MouseEvent', 'document'],
  'react-native-reanimated': [
    'HTMLElement',
    'MutationObserver',
    'document',
    'getComputedStyle',
    'jest',
    'location',
  ],

  // Detected by another kind of test.
  '@firebase/functions': ['Notification'],
  '@firebase/webchannel-wrapper': ['Image'],
  'react-hook-form': ['HTMLElement', 'HTMLFormElement', 'crypto.randomUUID'],
  uuid: ['crypto.randomUUID'],

  // Firebase calls this package only where IndexedDB exists.
  idb: [
    'IDBCursor',
    'IDBDatabase',
    'IDBIndex',
    'IDBObjectStore',
    'IDBRequest',
    'IDBTransaction',
    'indexedDB',
  ],

  // Part of the persistent cache and the gRPC serializer, which the app does not use.
  '@firebase/firestore': ['Buffer', 'IDBKeyRange', 'Iterator.prototype.forEach', 'indexedDB'],

  // In generateSHA256Hash, which no bundled Firebase product calls.
  '@firebase/util': ['crypto.subtle'],

  // Reached only for File input; the app parses strings.
  papaparse: ['FileReaderSync'],

  // The package defines this global itself.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
};
