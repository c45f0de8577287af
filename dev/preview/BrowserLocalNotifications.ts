import type { Dialogs } from '@/platform/Dialogs';
import type { GameNotification } from '@/platform/LocalNotifications';

import { FakeLocalNotifications } from '../fakes/FakeLocalNotifications';

/** Shows an immediate notification as a dialog. Scheduled notifications never fire. */
export class BrowserLocalNotifications extends FakeLocalNotifications {
  constructor(private readonly dialogs: Dialogs) {
    super();
  }

  async showNotification({ title, body, gameId }: GameNotification): Promise<void> {
    const actions = [{ value: 'open', label: 'Open' }];
    this.dialogs
      .showDialog({ title, message: body, actions, cancelLabel: 'Dismiss' })
      .then(choice => choice && this.tapNotification({ gameId }));
  }
}
