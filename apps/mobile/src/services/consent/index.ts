export { ConsentProvider, useEnsureConsent } from './consent-context';
export { consentedProviderSetting } from './consent-setting';
