// Keeps Setup's screens from anyone else who follows a link to them, or loses the role there.
import { Redirect } from 'expo-router';
import { useUser } from '../../hooks/useShop.js';

export function supervisorsOnly(Guarded) {
  return function SupervisorsOnly() {
    return useUser().role === 'supervisor' ? <Guarded /> : <Redirect href="/" />;
  };
}
