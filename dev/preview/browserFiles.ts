export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Opens the browser's file chooser. Resolves to an empty array if the user cancels. */
export function chooseFiles(
  attributes: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}
