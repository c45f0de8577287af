/** Returns whether `path` is relative and stays inside the directory against which it is resolved. */
export function isSafePath(path: string): boolean {
  const hasRootOrScheme = /^([/\\]|[a-z][a-z\d+.-]*:)/i.test(path);
  return !hasRootOrScheme && !path.includes('\0') && !path.split(/[/\\]/).includes('..');
}
