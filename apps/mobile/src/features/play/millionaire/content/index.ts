export { default as character } from './character.json';
export { default as prophets } from './prophets.json';
export { default as quran } from './quran.json';
export { default as sirah } from './sirah.json';
export { default as worship } from './worship.json';
