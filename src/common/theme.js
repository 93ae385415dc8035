export const colors = {
  primary: '#9B5ED8',
  // Behind or for small text: 5.3:1 on white.
  primaryStrong: '#8A4BCB',
  // Text on a tinted ground.
  primaryDeep: '#6A32A5',
  primarySoft: '#F3E9FD',
  page: '#FFFFFF',
  card: '#FCF9FF',
  // A control on a page or a card.
  field: '#F6F1FB',
  line: '#E6DDF0',
  text: '#4F4F4F',
  textMuted: '#6C6875',
  ink: '#2B2633',
  onPrimary: '#FFFFFF',
  banner: '#FFA829',
  danger: '#C22F2F',
  scrim: 'rgba(43, 38, 51, 0.28)',
};

export const functionColors = {
  T: {edge: '#97B4FF', fill: '#CBDAFF'},
  S: {edge: '#91C778', fill: '#EAFFE0'},
  D: {edge: '#FF7777', fill: '#FFCACA'},
  other: {edge: '#AC7BCD', fill: '#EED3FF'},
};

// Rubik has no ♭ ♯ Δ, so chord symbols, numerals and key names use `symbols`.
export const fonts = {regular: 'Rubik-Regular', medium: 'Rubik-Medium', symbols: 'ChordSymbols'};

export const fontSizes = {title: 20, heading: 16, body: 14, caption: 12};

export const space = {gutter: 24, phoneGutter: 16, gap: 12, tight: 8};

export const radii = {panel: 24, control: 16, menu: 14};

export const sizes = {touch: 44, play: 48, header: 68};

export const shadows = {raised: '0 6px 20px rgba(43, 38, 51, 0.2)'};
