import 'react-native-get-random-values';
// In a browser it has to be listening before the first touch or key.
import '@/ui/clicks';
import 'expo-router/entry';
