// What a form's callout field adds: the limits as they are typed, and keys for the symbols.
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { tryCallout } from '../../domain/dimensions/calloutFields.js';
import { limitsLine } from '../../domain/dimensions/wording.js';
import { entryWords } from '../../locales/measuring.js';
import { Inline, Tap, Type, usePalette } from '../kit/index.js';

function SymbolKeys({ onKey }) {
  const backgroundColor = usePalette().neutral.tint;
  return (
    <Inline wrap gap={6}>
      {Object.entries(entryWords.symbols).map(([symbol, name]) => (
        <Tap
          key={symbol}
          label={name}
          onPress={() => onKey(symbol)}
          style={[styles.key, { backgroundColor }]}
        >
          <Type variant="header" style={styles.symbol}>
            {symbol === '-' ? '−' : symbol}
          </Type>
        </Tap>
      ))}
    </Inline>
  );
}

export const Limits = ({ requirement }) =>
  requirement ? (
    <Type variant="label" tone="primary" figures aria-live="polite" style={styles.limits}>
      {limitsLine(requirement)}
    </Type>
  ) : null;

/** Gives `(name, values, form) => props`, for a form's `fieldProps`. */
export function useCalloutInput() {
  // Counted from the end, a caret at the end stays right however the text got there.
  const afterCaret = useRef({});
  return (name, values, form) => {
    const { requirement, problem } = tryCallout(values[name], values);
    const textNow = () => form.getValues(name) ?? '';
    const insert = (symbol) => {
      const text = textNow();
      const at = Math.max(0, text.length - (afterCaret.current[name] ?? 0));
      form.setValue(name, text.slice(0, at) + symbol + text.slice(at));
      form.setFocus(name);
    };
    return {
      optional: false,
      autoCapitalize: 'none',
      keyboardType: 'numbers-and-punctuation',
      placeholder: entryWords.example,
      aside: requirement && <Limits requirement={requirement} />,
      // A half-typed callout is not yet a mistake, so its cause shows as a hint until Save.
      hint: problem,
      ...(!form.formState.isSubmitted && { error: undefined }),
      onSelectionChange: ({ nativeEvent }) => {
        afterCaret.current[name] = Math.max(0, textNow().length - nativeEvent.selection.end);
      },
      after: <SymbolKeys onKey={insert} />,
    };
  };
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  symbol: { fontSize: 22, lineHeight: 28 },
  limits: { flexShrink: 1 },
});
