// The gate shows Sign-in at any address, so this route is reached only once someone is in.
import { Redirect } from 'expo-router';

export default function SignedIn() {
  return <Redirect href="/" />;
}
