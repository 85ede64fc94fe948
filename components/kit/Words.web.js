// Text as a plain element. Most of a screen is text, and react-native-web's Text spends more on touch,
// layout and locale for each piece than React does on drawing it.
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { styleBy } from './painted.js';

const WithinWords = createContext(false);

const clamped = styleBy((lines) => ({
  maxWidth: '100%',
  textOverflow: 'ellipsis',
  ...(lines === 1
    ? { overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' }
    : {
        overflow: 'clip',
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: lines,
      }),
}));

/** Takes Text's props for its look, `testID`, `role` and `aria-*`. It cannot be pressed or measured. */
export function Words(props) {
  const { style, numberOfLines, selectable, testID, children, ...rest } = props;
  const { maxFontSizeMultiplier, allowFontScaling, ...attributes } = rest;
  const within = use(WithinWords);
  const [className, inline] = StyleSheet([
    !within && styles.words$raw,
    numberOfLines && clamped(numberOfLines),
    style,
    selectable !== undefined && (selectable ? styles.selectable : styles.fixed),
  ]);
  const heading = props.role === 'heading' && `h${props['aria-level'] ?? 1}`;
  const Element = heading || (within ? 'span' : 'div');
  return (
    <Element
      {...attributes}
      dir={within ? undefined : 'auto'}
      data-testid={testID}
      className={className}
      style={inline}
    >
      {within || typeof children !== 'object' ? (
        children
      ) : (
        <WithinWords value>{children}</WithinWords>
      )}
    </Element>
  );
}

const styles = StyleSheet.create({
  // The suffix makes one class of it, which any other style overrides.
  words$raw: {
    position: 'relative',
    display: 'inline',
    boxSizing: 'border-box',
    margin: 0,
    border: '0 solid black',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  selectable: { userSelect: 'text' },
  fixed: { userSelect: 'none' },
});
