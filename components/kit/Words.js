// The text that Type and Icon draw. A phone uses its own.
export { Text as Words } from 'react-native';
