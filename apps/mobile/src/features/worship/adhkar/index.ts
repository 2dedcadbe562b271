export { CitedSources } from './cited-sources';
export { DueAdhkarCard } from './due-adhkar-card';
export { EntryGroup } from './entry-group';
export { RepeatBadge } from './repeat-badge';
export { SupplicationAnswerCard } from './supplication-answer-card';
export { SupplicationText } from './supplication-text';
export { getOccasionsPath, useEntriesCitingVerse, useOccasions } from './use-occasions';
