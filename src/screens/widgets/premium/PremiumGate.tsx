import type { ReactNode } from 'react';
import { ScrollBody } from '../../../ui/Screen';
import { Column, layout } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { useSettings } from '../useSettings';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumIllustration } from './PremiumIllustration';
import { PurchaseControls } from './PurchaseControls';

/** Fills a Screen's body with the upsell prompt for a free user, without mounting `children`. */
export function PremiumGate({ children }: { children: ReactNode }) {
  const isPremium = useSettings().premium;
  return isPremium ? children : <Upsell />;
}

function Upsell() {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollBody>
      <Column style={layout.grow}>
        {!isShortWindow && <PremiumIllustration />}
        <Text variant="title" role="heading" aria-level={2}>
          Unlock maps with Premium
        </Text>
        <PremiumBenefits />
        <PurchaseControls />
      </Column>
    </ScrollBody>
  );
}
