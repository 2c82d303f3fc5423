import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { PremiumBenefits } from '../widgets/premium/PremiumBenefits';
import { PurchaseControls } from '../widgets/premium/PurchaseControls';
import { useSettings } from '../widgets/useSettings';

export function PremiumSection() {
  const isPremium = useSettings().premium;
  return (
    <Section title="Premium">
      {isPremium ? (
        <Banner
          tone="primary"
          icon={BadgeCheck}
          title="Premium is active"
          message="Your maps stay unlocked, even with no signal."
        />
      ) : (
        <Card>
          <PremiumBenefits />
          <PurchaseControls />
        </Card>
      )}
    </Section>
  );
}
