import { ShopTabs } from '../../components/ShopTabs';
import { useSession } from '../../stores/sessionStore.js';

export default function TabsLayout() {
  return <ShopTabs supervisor={useSession(({ user }) => user?.role === 'supervisor')} />;
}
