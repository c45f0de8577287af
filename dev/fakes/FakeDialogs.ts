import { createStore } from 'zustand/vanilla';

import type { DialogRequest, Dialogs } from '@/platform/Dialogs';

interface OpenDialog {
  request: DialogRequest<string>;
  /** Closes the dialog as a press on the button with this `label` does. */
  pressButton(label: string): void;
}

/** Queues dialogs, which `FakeDialogHost` displays one at a time. */
export class FakeDialogs implements Dialogs {
  readonly openDialogs = createStore<OpenDialog[]>(() => []);

  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null> {
    return new Promise(resolve => {
      const dialog: OpenDialog = {
        request,
        pressButton: label => {
          this.openDialogs.setState(dialogs => dialogs.filter(other => other !== dialog), true);
          resolve(request.actions.find(action => action.label === label)?.value ?? null);
        },
      };
      this.openDialogs.setState(dialogs => [...dialogs, dialog], true);
    });
  }
}
