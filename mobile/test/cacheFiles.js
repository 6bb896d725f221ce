import { File, Paths } from 'expo-file-system';

/** Writes a file to expo-file-system's in-memory cache directory, and returns its URI. */
export function createCacheFile(name, content = 'abcdef') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}
