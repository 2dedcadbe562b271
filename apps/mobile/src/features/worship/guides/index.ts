export { GuideGroup } from './guide-group';
export { GuidesSection } from './guides-section';
