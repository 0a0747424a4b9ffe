export const BRAND = {
  navy: '#1f3f8f',
  blue: '#2f63b8',
  // Accents on navy, never text on white.
  gold: '#f5c13f',
  sky: '#4e8ed6',
  teal: '#74c2bd',
  band: '#1e3a8a',
  tile: 'rgba(255, 255, 255, 0.12)',
  onNavy: '#ffffff',
  onNavyMuted: '#e3edff',
  onGold: '#14285f',
  unread: '#dc2626',
  /** The shadow of what floats over a screen. */
  lift: '0 7px 14px rgba(11, 27, 66, 0.25)',
};

export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';
type ToneColours = { fill: string; border: string; text: string };

export type Palette = Record<Tone, ToneColours> &
  Record<
    | 'page'
    | 'card'
    | 'inset'
    | 'border'
    | 'inputBorder'
    | 'text'
    | 'muted'
    | 'placeholder'
    | 'scrim'
    | 'action'
    | 'actionTint'
    | 'onAction'
    | 'onActionTint',
    string
  >;

export const LIGHT: Palette = {
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f8fafc',
  border: '#dbe7fb',
  inputBorder: '#7c8ba1',
  text: '#0f172a',
  muted: '#475569',
  placeholder: '#64748b',
  scrim: 'rgba(8, 17, 31, 0.6)',
  action: '#1d4ed8',
  actionTint: '#dbeafe',
  onAction: '#ffffff',
  onActionTint: '#1d4ed8',
  success: { fill: '#dcfce7', border: '#86efac', text: '#166534' },
  warning: { fill: '#fef3c7', border: '#fcd34d', text: '#92400e' },
  danger: { fill: '#fee2e2', border: '#fca5a5', text: '#991b1b' },
  info: { fill: '#eff6ff', border: '#bfdbfe', text: '#1d4ed8' },
  neutral: { fill: '#f1f5f9', border: '#cbd5e1', text: '#475569' },
};

export const DARK: Palette = {
  page: '#08111f',
  card: '#0f172a',
  inset: '#111c31',
  border: '#22314d',
  inputBorder: '#64748b',
  text: '#e5eefc',
  muted: '#a8b6cc',
  placeholder: '#7c8ba1',
  scrim: 'rgba(0, 0, 0, 0.76)',
  action: '#60a5fa',
  actionTint: '#1e3a8a',
  onAction: '#08111f',
  onActionTint: '#dbeafe',
  success: { fill: '#0d2f1f', border: '#1c6b3f', text: '#86efac' },
  warning: { fill: '#36260a', border: '#8a6116', text: '#fcd34d' },
  danger: { fill: '#3b1218', border: '#8f2a32', text: '#fca5a5' },
  info: { fill: '#0f2247', border: '#274b94', text: '#93c5fd' },
  neutral: { fill: '#16233b', border: '#33456a', text: '#a8b6cc' },
};
