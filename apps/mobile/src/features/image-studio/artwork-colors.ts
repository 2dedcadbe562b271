/** Artwork keeps its colours in every theme, because it is saved and shared. */
export const ARTWORK_COLORS = {
  night: '#0C1F2A',
  gold: '#E2B35C',
  ivory: '#FFF6DF',
  lapis: '#123F6B',
  turquoise: '#1F9AA3',
  green: '#0E4D3A',
  dusk: '#4B2F66',
  sunset: '#F29A5B',
};
