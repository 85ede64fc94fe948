// Text in one of the app's variants. `tone` is "muted" or one of the palette's tones.
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { TYPE_SCALE } from '../../constants/typeScale.js';
import { usePalette } from '../../contexts/LookContext.js';
import { withoutDirectionMarks } from '../../utils/directionMarks.js';
import { inked } from './painted.js';
import { Words } from './Words';

// Large variants are legible already, and would push the content off a small phone.
const MOST_GROWTH = { reading: 1.2, title: 1.3, heading: 1.5 };

/** How far the system's text size may enlarge the text inside. */
export const GrowthLimit = createContext(2);

export const inkOf = (palette, tone) => palette[tone]?.ink ?? palette[tone] ?? palette.text;

const variants = StyleSheet.create(TYPE_SCALE);

export function Type({ variant = 'body', tone, color, center, figures, style, children, ...rest }) {
  const palette = usePalette();
  const limit = use(GrowthLimit);
  return (
    <Words
      maxFontSizeMultiplier={Math.min(limit, MOST_GROWTH[variant] ?? limit)}
      style={[
        variants[variant],
        inked(color ?? inkOf(palette, tone)),
        center && styles.center,
        figures && styles.figures,
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' ? withoutDirectionMarks(children) : children}
    </Words>
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
