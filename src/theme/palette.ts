export type Tone = 'accent' | 'success' | 'warning' | 'information' | 'neutral';

interface ToneColors {
  text: string;
  surface: string;
  border: string;
}

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  inputSurface: string;
  buttonSurface: string;
  border: string;
  inputBorder: string;
  backdrop: string;
  floatingShadow: string;
  textPrimary: string;
  textSecondary: string;
  textTertiary: string;
  textOnAccent: string;
  /** For fills and large icons. Small red text uses `tones.accent.text`. */
  accent: string;
  accentDecoration: string;
  tileOnAccent: string;
  tones: Record<Tone, ToneColors>;
}

const SHARED_COLORS = {
  accent: '#DC1E1E',
  textOnAccent: '#FFFFFF',
  tileOnAccent: 'rgba(255,255,255,0.18)',
  backdrop: 'rgba(0,0,0,0.6)',
  floatingShadow: '0 4px 14px rgba(0,0,0,0.2)',
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  isDark: false,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  inputSurface: '#FFFFFF',
  buttonSurface: '#E3E4E7',
  border: 'rgba(0,0,0,0.08)',
  inputBorder: 'rgba(0,0,0,0.43)',
  textPrimary: '#111111',
  textSecondary: 'rgba(0,0,0,0.68)',
  textTertiary: 'rgba(0,0,0,0.56)',
  accentDecoration: 'rgba(220,30,30,0.05)',
  tones: {
    accent: { text: '#C11A1A', surface: 'rgba(220,30,30,0.08)', border: 'rgba(220,30,30,0.3)' },
    success: { text: '#107636', surface: 'rgba(22,163,74,0.1)', border: 'rgba(22,163,74,0.3)' },
    warning: { text: '#9B5504', surface: 'rgba(217,119,6,0.1)', border: 'rgba(217,119,6,0.3)' },
    information: {
      text: '#1557E7',
      surface: 'rgba(37,99,235,0.08)',
      border: 'rgba(37,99,235,0.25)',
    },
    neutral: { text: 'rgba(0,0,0,0.68)', surface: 'rgba(0,0,0,0.05)', border: 'rgba(0,0,0,0.12)' },
  },
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  isDark: true,
  background: '#080808',
  surface: '#111111',
  inputSurface: '#141414',
  buttonSurface: '#242424',
  border: 'rgba(255,255,255,0.08)',
  inputBorder: 'rgba(255,255,255,0.35)',
  textPrimary: '#FFFFFF',
  textSecondary: 'rgba(255,255,255,0.64)',
  textTertiary: 'rgba(255,255,255,0.49)',
  accentDecoration: 'rgba(220,30,30,0.07)',
  tones: {
    accent: { text: '#E74D4D', surface: 'rgba(220,30,30,0.13)', border: 'rgba(220,30,30,0.35)' },
    success: { text: '#22C55E', surface: 'rgba(34,197,94,0.1)', border: 'rgba(34,197,94,0.28)' },
    warning: {
      text: '#FAC775',
      surface: 'rgba(250,199,117,0.08)',
      border: 'rgba(250,199,117,0.22)',
    },
    information: {
      text: '#60A5FA',
      surface: 'rgba(96,165,250,0.1)',
      border: 'rgba(96,165,250,0.25)',
    },
    neutral: {
      text: 'rgba(255,255,255,0.64)',
      surface: 'rgba(255,255,255,0.07)',
      border: 'rgba(255,255,255,0.14)',
    },
  },
};
