import type { Dependencies } from '../../src/ports/dependencies';
import type { SimulatedDevice } from '../simulated-device';

type SystemPorts = Pick<
  Dependencies,
  | 'clipboard'
  | 'connectivity'
  | 'deletionJournal'
  | 'deviceAuthentication'
  | 'haptics'
  | 'installIdentity'
  | 'sharing'
  | 'system'
>;

export function createFakeSystemPorts(device: SimulatedDevice): SystemPorts {
  async function recordSharedItem(item: string): Promise<void> {
    device.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
  }

  async function recordOpenedUrl(url: string): Promise<void> {
    device.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    clipboard: { copyText: async (clipboardText) => device.setState({ clipboardText }) },
    connectivity: {
      isOnline: async () => device.getState().isOnline,
      subscribe: (listener) =>
        device.subscribe(({ isOnline }, previousState) => {
          if (isOnline !== previousState.isOnline) listener(isOnline);
        }),
    },
    deletionJournal: {
      readEntry: () => device.getState().deletionJournalEntry,
      writeEntry: async (deletionJournalEntry) => device.setState({ deletionJournalEntry }),
      deleteEntry: () => device.setState({ deletionJournalEntry: undefined }),
    },
    deviceAuthentication: {
      hasScreenLock: async () => device.getState().screenLock !== 'unavailable',
      authenticateUser: async () => device.getState().screenLock,
    },
    haptics: {
      playEffect: (effect) =>
        device.setState(({ hapticEffects }) => ({ hapticEffects: [...hapticEffects, effect] })),
    },
    installIdentity: {
      getInstallId: () => device.getState().installId,
      resetInstallId: () => device.setState({ installId: crypto.randomUUID() }),
    },
    sharing: { shareText: recordSharedItem, shareFile: recordSharedItem },
    system: {
      privacyPolicyUrl: 'https://example.com/privacy',
      getLanguageCodes: () => device.getState().languageCodes,
      getRegionCode: () => device.getState().regionCode,
      openUrl: recordOpenedUrl,
      openSettings: () => recordOpenedUrl('app-settings:'),
    },
  };
}
