// SKELETON
export const mosqueBuilderCollections = [];
