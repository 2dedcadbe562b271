import { renderComponent } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { useDependencies } from '../../ports/dependencies';
import { Button } from '../../ui';

function ExitButton() {
  const { notifications, sharing, system } = useDependencies();
  const openOtherApps = () =>
    Promise.all([
      sharing.shareText('text'),
      sharing.shareFile('file:///a.png', 'image/png'),
      system.openUrl('https://example.org'),
      system.openSettings(),
      notifications.openSettings('permission'),
    ]);
  return <Button label="Exit" onPress={openOtherApps} />;
}

it.each([
  ['opens other apps outside child mode', false, 'refused', 5],
  ['opens no other app in child mode', true, 'refused', 0],
  ['opens other apps in child mode for a parent', true, 'passed', 5],
])('%s', async (_title, isChildMode, screenLock, expectedCount) => {
  const { device } = await renderComponent(<ExitButton />, {
    settings: { 'device.childMode': isChildMode },
    deviceState: { screenLock },
  });

  await pressButton('Exit');

  const { sharedItems, openedUrls } = device.getState();
  expect([...sharedItems, ...openedUrls]).toHaveLength(expectedCount);
});
