/** For what is drawn many times over. The web's twins look the same and cost much less. */
export { Text, View } from 'react-native';
