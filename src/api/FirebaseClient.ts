import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

/** One initialized Firebase app. Its creator chooses the project and the auth persistence. */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
}
