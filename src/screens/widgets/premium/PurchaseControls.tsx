import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Stack';
import { showToast } from '../../../ui/toast';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';

/** Buy and Restore, or where to get Premium on a platform with no app store. */
export function PurchaseControls() {
  const { premium } = useServices();
  const { displayPrice, isPaymentPending } = useStore(premium.state);

  useEffect(() => void premium.loadPrice(), [premium]);

  const buy = useAction(async () => {
    if ((await premium.buyPremium()) === 'purchased') showToast('Premium unlocked', 'success');
  });
  const restore = useAction(async () => {
    const ownership = await premium.restorePurchase();
    if (ownership === 'owned') showToast('Premium restored', 'success');
    else showToast('No completed purchase was found for this store account.');
  });

  if (!premium.hasStore) {
    return (
      <Banner
        tone="primary"
        icon={Smartphone}
        title="Premium is sold in the phone app"
        message="Recording, measuring and sharing are free here too."
      />
    );
  }
  return (
    <Column gap="xs">
      {isPaymentPending ? (
        <Banner
          tone="warning"
          icon={Clock}
          title="Payment pending"
          message="Premium unlocks as soon as the store confirms your payment."
        />
      ) : (
        <Button
          variant="primary"
          layout="large"
          label="Buy Premium"
          caption={
            displayPrice ? `${displayPrice} once, no subscription` : 'Pay once, no subscription'
          }
          isBusy={buy.isBusy}
          disabled={restore.isBusy}
          onPress={buy.run}
        />
      )}
      <Button
        variant="plain"
        label="Restore purchase"
        isBusy={restore.isBusy}
        disabled={buy.isBusy}
        onPress={restore.run}
      />
    </Column>
  );
}
