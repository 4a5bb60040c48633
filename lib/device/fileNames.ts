/**
 * Replaces the characters that a file system refuses. Square brackets and `^` are among them,
 * because expo-file-system leaves them unescaped in a URI, which Android then cannot parse.
 */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#[\]^]/g, '-');
}
