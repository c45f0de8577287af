interface ReleaseConfiguration {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  googleWebClientId: string;
}

/**
 * Returns null unless every variable of `.env.example` was set at build time. The bundler inlines
 * a variable only where it is written out as `process.env.NAME`.
 */
export function readReleaseConfiguration(): ReleaseConfiguration | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  const googleWebClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  return apiKey && projectId && appId && googleWebClientId
    ? { firebaseOptions: { apiKey, projectId, appId }, googleWebClientId }
    : null;
}
