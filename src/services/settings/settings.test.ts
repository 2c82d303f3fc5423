import { openTestServices } from '../../../test/storage/openTestServices';

test('concurrent changes to different settings both survive a relaunch', async () => {
  const { settings, adapters } = await openTestServices();
  await Promise.all([
    settings.updateSettings({ units: 'imperial' }),
    settings.updateSettings({ trackDistanceM: 20 }),
  ]);
  const relaunched = await openTestServices(adapters);
  expect(relaunched.settings.state.getState()).toMatchObject({
    units: 'imperial',
    trackDistanceM: 20,
  });
});

test('an invalid value is refused and leaves the state unchanged', async () => {
  const { settings } = await openTestServices();
  await expect(settings.updateSettings({ trackDistanceM: 0 })).rejects.toThrow('trackDistanceM');
  expect(settings.state.getState().trackDistanceM).toBe(5);
});
