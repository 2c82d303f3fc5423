import { useServices } from '../../servicesContext';
import { CloudPanel } from './CloudPanel';

export function CloudStatus({ itemId }: { itemId: string }) {
  const { cloud } = useServices();
  return cloud && <CloudPanel cloud={cloud} itemIds={[itemId]} />;
}
