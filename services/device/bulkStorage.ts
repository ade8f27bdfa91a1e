/** Where the range is cached. On a phone it shares AsyncStorage, and its limits, with everything else. */
export { default as bulkStorage } from '@react-native-async-storage/async-storage';
