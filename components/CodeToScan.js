// A QR code for another phone to read off this screen.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS } from '../constants/measures.js';

const LARGEST = 220;
const QUIET_ZONE = 20;

/** Black on white in the dark too, since not every camera reads a code the other way round. */
export function CodeToScan({ value, label }) {
  const size = Math.min(LARGEST, useWindowDimensions().width / 1.7);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={value} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: RADIUS.control,
    backgroundColor: '#FFFFFF',
  },
});
