import type { FileSystem } from '@/platform/FileSystem';
import type { ViewCapture } from '@/platform/ViewCapture';

export class FakeViewCapture implements ViewCapture {
  captureCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async captureView(): Promise<string> {
    this.captureCount += 1;
    const path = `${this.fileSystem.cacheDirectory}/capture-${this.captureCount}.png`;
    await this.fileSystem.writeText(path, `capture ${this.captureCount}`);
    return path;
  }
}
