import { Platform } from 'react-native';

// react-native-maps throws when a browser evaluates it, and Leaflet does on a phone.
if (Platform.OS === 'web') require('./browser/start');
else require('./phone/start');
