/** Fills are the same in both themes, under the label colour `onFill`. */
export const FILLS = {
  blue: '#39B8FF',
  coral: '#FF7A69',
  yellow: '#FCC40B',
  green: '#0ED89E',
  cyan: '#44DCF8',
};

const ON_FILL = '#0B2A3F';

export const PALETTES = {
  light: {
    page: '#DBF6FF',
    card: '#FFFFFF',
    inset: '#F0F8FF',
    text: '#1C5B83',
    muted: '#456F8A',
    link: '#006BA8',
    danger: '#B93524',
    outline: '#5A8AA8',
    star: '#A87900',
    selected: '#A2D7FF',
    track: '#D4E9FF',
    onFill: ON_FILL,
    scrim: 'rgba(10, 31, 46, 0.55)',
    shadow: 'rgba(28, 91, 131, 0.14)',
    marks: {blue: '#0B84CC', yellow: '#A87900', green: '#07926B'},
  },
  dark: {
    page: '#0A1F2E',
    card: '#12344B',
    inset: '#19425E',
    text: '#DBF6FF',
    muted: '#9FC3D9',
    link: '#6CCAFF',
    danger: '#FF9C8F',
    outline: '#6C9BB8',
    star: '#FFCB3A',
    selected: '#1C5B83',
    track: '#2F5C7A',
    onFill: ON_FILL,
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.35)',
    marks: FILLS,
  },
};

export const STATUS_LOOKS = {
  new: {label: 'New', fill: 'blue'},
  learning: {label: 'Learning', fill: 'yellow'},
  mastered: {label: 'Mastered', fill: 'green'},
};

/** How Home names the totals of two statuses. */
export const TOTAL_LOOKS = {
  mastered: {label: 'Learned', icon: 'ribbon', fill: 'green'},
  learning: {label: 'In progress', icon: 'trending-up', fill: 'yellow'},
};

export const LIST_LOOK = {icon: 'albums', fill: 'cyan'};

const TOPIC_FILLS = ['cyan', 'yellow', 'coral', 'green', 'blue'];

export const topicFill = ({sortOrder}) =>
  TOPIC_FILLS[(sortOrder - 1) % TOPIC_FILLS.length];

export const RADIUS = {card: 40, tile: 20, button: 15, row: 12, pill: 999};

export const SIZE = {
  target: 44,
  button: 56,
  gutter: 16,
  card: 600,
  twoColumns: 700,
  page: 1040,
};

export const FONTS = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  icons: 'ionicons',
};

export const TYPE = {
  count: {fontFamily: FONTS.bold, fontSize: 48},
  headword: {fontFamily: FONTS.bold, fontSize: 46},
  figure: {fontFamily: FONTS.bold, fontSize: 30},
  title: {fontFamily: FONTS.bold, fontSize: 20},
  subhead: {fontFamily: FONTS.bold, fontSize: 18},
  body: {fontFamily: FONTS.medium, fontSize: 16},
  caption: {fontFamily: FONTS.medium, fontSize: 14},
  tab: {fontFamily: FONTS.bold, fontSize: 13},
};

/** How much larger a card's type is on a tablet. */
export const TYPE_ON_TABLETS = 1.3;

export const RATING_FILLS = {
  again: 'coral',
  hard: 'yellow',
  good: 'green',
  easy: 'cyan',
};
