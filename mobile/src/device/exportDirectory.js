import { Directory, Paths } from 'expo-file-system';

/** Returns the cache directory that holds the last file that was opened, saved or shared. */
export const getExportDirectory = () => new Directory(Paths.cache, 'exports');
