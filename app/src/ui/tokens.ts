export type Tone = 'neutral' | 'yes' | 'waiting' | 'no';

/** `ink` is for words and icons on the ground, a card or the `wash`. `line` is for borders. */
interface ToneColours {
  ink: string;
  wash: string;
  line: string;
}

export interface Theme {
  isDark: boolean;
  ground: string;
  card: string;
  line: string;
  /** The edge of something that can be tapped or typed in. */
  edge: string;
  text: string;
  quiet: string;
  main: string;
  mainWash: string;
  /** Words on a filled button. */
  onFill: string;
  tones: Record<Tone, ToneColours>;
  bodySize: number;
  target: number;
  border: number;
}

export const THEMES = {
  everyday: {
    isDark: false,
    ground: '#FAF7F2',
    card: '#FFFFFF',
    line: '#E7E2D9',
    edge: '#D6D0C4',
    text: '#1C1917',
    quiet: '#57534E',
    main: '#0F5C4D',
    mainWash: '#E1F0EB',
    onFill: '#FFFFFF',
    tones: {
      neutral: { ink: '#57534E', wash: '#F1EDE6', line: '#E7E2D9' },
      yes: { ink: '#15803D', wash: '#EAFBEF', line: '#15803D' },
      waiting: { ink: '#8A3F0C', wash: '#FFF6DB', line: '#F5A524' },
      no: { ink: '#B42318', wash: '#FEEFED', line: '#B42318' },
    },
    bodySize: 16,
    target: 48,
    border: 1,
  },
  guard: {
    isDark: true,
    ground: '#000000',
    card: '#1A1A1A',
    line: '#6B6B6B',
    edge: '#6B6B6B',
    text: '#FFFFFF',
    quiet: '#D4D4D4',
    main: '#FFD60A',
    mainWash: '#332B00',
    onFill: '#000000',
    tones: {
      neutral: { ink: '#D4D4D4', wash: '#2B2B2B', line: '#6B6B6B' },
      yes: { ink: '#4ADE80', wash: '#0B2E19', line: '#4ADE80' },
      waiting: { ink: '#FFD60A', wash: '#332B00', line: '#FFD60A' },
      no: { ink: '#FF8A80', wash: '#33100D', line: '#FF8A80' },
    },
    bodySize: 18,
    target: 64,
    border: 2,
  },
} satisfies Record<string, Theme>;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export type Space = keyof typeof SPACE;

export const RADIUS = 14;
/** The smallest target anywhere, for the controls of a header. */
export const SMALL_TARGET = 48;
