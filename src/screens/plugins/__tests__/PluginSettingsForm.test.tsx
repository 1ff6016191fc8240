import { pressButton } from '../../../../test/support/actions';
import { startWithListing } from '../../../../test/support/designs';
import { DEVICE_ID } from '../../../../test/support/display';
import { renderComponent } from '../../../../test/support/renderComponent';
import { lunarPlugin } from '../../../components/plugins/definitions/lunar';
import { AppRuntimeContext } from '../../../hooks/useAppRuntime';
import { PluginSettingsForm } from '../sheet/PluginSettingsForm';

it('cancels a design that is still being sent, which would replace the plugin', async () => {
  const app = await startWithListing();
  app.relay.setFaults({ silent: ['uploadFile'] });
  renderComponent(
    <AppRuntimeContext value={app.runtime}>
      <PluginSettingsForm deviceId={DEVICE_ID} plugin={lunarPlugin} />
    </AppRuntimeContext>,
  );
  const sendResult = app.runtime.designs.sender.sendContent(DEVICE_ID, { contentId: 'busy' });

  await pressButton('Show on device');
  await app.advanceTime(10_000);

  expect(await sendResult).toEqual({ status: 'cancelled' });
});
