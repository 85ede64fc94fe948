// Stands in for the app over plain HTTP, where a browser has no store and no camera.
import { EmptyState, Screen } from '../../components/kit/index.js';
import { insecureWords as words } from '../../locales/homeScreen.js';

export const IS_INSECURE = globalThis.isSecureContext === false;

export const Insecure = () => (
  <Screen>
    <EmptyState icon="lock-open-outline" title={words.title} message={words.help} />
  </Screen>
);
