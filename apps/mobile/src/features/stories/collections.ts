// SKELETON
export const storiesCollections = [];
