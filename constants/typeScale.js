// The bundled Inter weights and the text variants made from them.
export const INTER = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

// The most that text grows where the height is fixed: in a header, a strip or above a keypad.
export const TIGHT_GROWTH = 1.25;

const face = (weight, fontSize, lineHeight, rest) => ({
  fontFamily: INTER[weight],
  fontSize,
  lineHeight,
  ...rest,
});

export const TYPE_SCALE = {
  reading: face('bold', 44, 52, { letterSpacing: -0.8, fontVariant: ['tabular-nums'] }),
  title: face('bold', 32, 39, { letterSpacing: -0.6 }),
  heading: face('bold', 24, 30, { letterSpacing: -0.4 }),
  header: face('semibold', 17, 23, { letterSpacing: -0.2 }),
  body: face('regular', 16, 22),
  strong: face('semibold', 16, 22),
  label: face('semibold', 15, 20),
  note: face('regular', 13, 18),
  caption: face('semibold', 13, 18),
  section: face('bold', 13, 18, { letterSpacing: 0.5, textTransform: 'uppercase' }),
};
