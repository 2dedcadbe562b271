import type { Dependencies } from '../../ports/dependencies';

/** Makes every call that opens another app wait for `requestExit`, and do nothing when it is refused. */
export function guardExits(
  dependencies: Dependencies,
  requestExit: () => Promise<boolean>,
): Dependencies {
  const { notifications, sharing, system } = dependencies;

  async function runIfApproved(action: () => Promise<void>): Promise<void> {
    if (await requestExit()) await action();
  }

  return {
    ...dependencies,
    notifications: {
      ...notifications,
      openSettings: (obstacle) => runIfApproved(() => notifications.openSettings(obstacle)),
    },
    sharing: {
      shareText: (text) => runIfApproved(() => sharing.shareText(text)),
      shareFile: (uri, mimeType) => runIfApproved(() => sharing.shareFile(uri, mimeType)),
    },
    system: {
      ...system,
      openUrl: (url) => runIfApproved(() => system.openUrl(url)),
      openSettings: () => runIfApproved(() => system.openSettings()),
    },
  };
}
