import { FakeConnectivity } from '../fakes/FakeConnectivity';

/** Follows the browser's network state, which its developer tools can set to offline. */
export class BrowserConnectivity extends FakeConnectivity {
  constructor() {
    super(navigator.onLine);
    window.addEventListener('online', () => this.setOnline(true));
    window.addEventListener('offline', () => this.setOnline(false));
  }
}
