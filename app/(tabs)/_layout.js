import { ShopTabs } from '../../components/ShopTabs';

export default function TabsLayout() {
  return <ShopTabs supervisor />;
}
