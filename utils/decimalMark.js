// The decimal mark of the device's region.
import { getLocales } from 'expo-localization';

export const deviceDecimalMark = () => (getLocales()[0]?.decimalSeparator === ',' ? ',' : '.');
