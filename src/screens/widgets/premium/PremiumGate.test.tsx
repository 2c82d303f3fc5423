import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createLocalPurchases } from '../../../../dev/standIns/localPurchases';
import { createMemoryFiles } from '../../../../dev/standIns/memoryFiles';
import { createPremiumService } from '../../../services/premium/createPremiumService';
import { showToast } from '../../../ui/toast';
import { ServicesContext } from '../../servicesContext';
import { PremiumGate } from './PremiumGate';

jest.mock('../../../ui/toast', () => ({ showToast: jest.fn() }));

async function renderGate(storeMethods = {}) {
  const state = createStore(() => ({ premium: false }));
  const settings = { state, updateSettings: async (patch) => state.setState(patch) };
  const premium = createPremiumService({
    settings,
    purchases: { ...createLocalPurchases(createMemoryFiles()), ...storeMethods },
    network: { isOnline: async () => true },
    device: { watchForeground() {} },
  });
  render(
    <ServicesContext value={{ premium, settings }}>
      <PremiumGate>
        <Text>Map</Text>
      </PremiumGate>
    </ServicesContext>,
  );
  await act(async () => {});
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test("a free user sees the store's price in place of the content", async () => {
  await renderGate();
  expect(screen.getByText('$4.99 once, no subscription')).toBeOnTheScreen();
  expect(screen.queryByText('Map')).toBeNull();
});

test('buying reveals the content', async () => {
  await renderGate();
  await pressButton('Buy Premium');
  expect(screen.getByText('Map')).toBeOnTheScreen();
});

test('a pending payment is explained and unlocks nothing', async () => {
  await renderGate({ buyPremium: async () => 'pending' });
  await pressButton('Buy Premium');
  expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  expect(screen.queryByText('Map')).toBeNull();
});

test('restoring with no past purchase says so', async () => {
  await renderGate();
  await pressButton('Restore purchase');
  expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining('No completed purchase'));
});
