import type { Services } from '@/stores/Services';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { FakeDatePicker } from '../../dev/fakes/FakeDatePicker';
import type { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { createFakeHtmlPage } from '../../dev/fakes/FakeHtmlPage';

/** Returns the services of one new device, plus `htmlPage`, the page inside its `HtmlView`. */
export function createTestServices<Overrides extends Partial<Services> = {}>(
  overrides = {} as Overrides & { fileSystem?: FakeFileSystem },
) {
  const htmlPage = createFakeHtmlPage();
  return {
    ...createNodeServices(overrides.fileSystem),
    DatePicker: FakeDatePicker,
    HtmlView: htmlPage.HtmlView,
    htmlPage,
    ...overrides,
  };
}

export type TestServices = ReturnType<typeof createTestServices<{}>>;
