import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollBody } from '../../../ui/Screen';
import { Column, layout } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useSettings } from '../useSettings';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumIllustration } from './PremiumIllustration';
import { PurchaseControls } from './PurchaseControls';

/** In a shorter window the illustration would push Buy out of view. */
const MIN_ILLUSTRATED_HEIGHT = 560;

/** Fills a Screen's body with the upsell prompt for a free user, without mounting `children`. */
export function PremiumGate({ children }: { children: ReactNode }) {
  const isPremium = useSettings().premium;
  return isPremium ? children : <Upsell />;
}

function Upsell() {
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollBody>
      <Column style={layout.grow}>
        {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <PremiumIllustration />}
        <Text variant="title" role="heading" aria-level={2}>
          Unlock maps with Premium
        </Text>
        <PremiumBenefits />
        <PurchaseControls />
      </Column>
    </ScrollBody>
  );
}
