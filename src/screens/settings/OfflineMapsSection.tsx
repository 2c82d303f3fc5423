import { Section } from '../../ui/Section';
import { CustomTilesCard } from './offlineMaps/CustomTilesCard';
import { OfflineArchiveCard } from './offlineMaps/OfflineArchiveCard';
import { TileCacheCard } from './offlineMaps/TileCacheCard';

export function OfflineMapsSection() {
  return (
    <Section title="Offline maps">
      <TileCacheCard />
      <OfflineArchiveCard />
      <CustomTilesCard />
    </Section>
  );
}
