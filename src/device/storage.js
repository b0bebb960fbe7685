export { createAsyncStorage as openStorage } from '@react-native-async-storage/async-storage';
export { default as secrets } from 'react-native-encrypted-storage';
