import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders `view` to a temporary PNG file and resolves to its absolute path. */
  captureView(view: View): Promise<string>;
}
