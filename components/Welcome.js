// The app's mark over a heading and a line, for the screens that come before any work.
import { Image, StyleSheet, View } from 'react-native';
import { Type } from './kit/index.js';

export function Welcome({ title, message }) {
  return (
    <View style={styles.welcome}>
      <Image aria-hidden alt="" source={require('../assets/splash.png')} style={styles.mark} />
      <Type role="heading" variant="heading" center>
        {title}
      </Type>
      {message ? (
        <Type tone="muted" center>
          {message}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: 8, marginBottom: 16 },
  mark: { width: 84, height: 84, marginBottom: 12 },
});
