export type Tone =
  'info' | 'primary' | 'warning' | 'teal' | 'purple' | 'orange' | 'success' | 'danger' | 'neutral';

/** `text` has a contrast of at least 4.5:1 on `tint`, `surface` and `background`. */
export type ToneColors = Record<Tone, {text: string; tint: string}>;

export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  text: '#0F172A',
  textMuted: '#5B6B82',
  border: '#E0E7F5',
  primary: '#4F46E5',
  link: '#4F46E5',
  header: '#4F46E5',
  /** Text and icons on `primary`, `header`, `successSolid` and `dangerSolid`. */
  onSolid: '#FFFFFF',
  /** Background of a badge or button that sits on a solid colour. */
  solidOverlay: 'rgba(15, 23, 42, 0.28)',
  successSolid: '#047857',
  dangerSolid: '#BE123C',
  progress: '#10B981',
  chart: '#6366F1',
  switchOn: '#059669',
  switchOff: '#7C8BA1',
  backdrop: '#020617',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#2A384E',
  text: '#F1F5F9',
  textMuted: '#9FAEC3',
  border: '#2C3D5E',
  primary: '#5B54EC',
  link: '#A5B4FC',
  header: '#312E81',
  chart: '#818CF8',
  switchOff: '#64748B',
};

export const lightTones: ToneColors = {
  info: {text: '#0369A1', tint: '#E0F2FE'},
  primary: {text: '#4338CA', tint: '#E8EAFE'},
  warning: {text: '#92400E', tint: '#FEF3C7'},
  teal: {text: '#0F766E', tint: '#CCFBF1'},
  purple: {text: '#7E22CE', tint: '#F3E8FF'},
  orange: {text: '#B4400B', tint: '#FFEDD5'},
  success: {text: '#047857', tint: '#D1FAE5'},
  danger: {text: '#BE123C', tint: '#FFE4E6'},
  neutral: {text: '#475569', tint: '#E2E8F0'},
};

export const darkTones: ToneColors = {
  info: {text: '#7DD3FC', tint: '#123F5C'},
  primary: {text: '#A5B4FC', tint: '#2E3270'},
  warning: {text: '#FCD34D', tint: '#4A3813'},
  teal: {text: '#5EEAD4', tint: '#12454A'},
  purple: {text: '#D8B4FE', tint: '#432A6B'},
  orange: {text: '#FDBA74', tint: '#52301C'},
  success: {text: '#6EE7B7', tint: '#12473F'},
  danger: {text: '#FDA4AF', tint: '#571F35'},
  neutral: {text: '#CBD5E1', tint: '#334155'},
};
