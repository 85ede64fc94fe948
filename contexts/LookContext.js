// The chosen appearance and haptics, remembered on this device.
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/palette.js';
import { applyColourScheme } from '../services/device/colourScheme';
import { keep, readKept } from '../services/device/deviceStorage';

const KEY = 'look';
const DEFAULTS = { appearance: 'system', haptics: true };

const LookContext = createContext({ ...DEFAULTS, dark: false, palette: PALETTES.light });

export function LookProvider({ children }) {
  const system = useColorScheme();
  const [chosen, setChosen] = useState(() => ({ ...DEFAULTS, ...readKept(KEY) }));

  useEffect(() => {
    applyColourScheme(chosen.appearance);
  }, [chosen.appearance]);

  const look = useMemo(() => {
    const dark = (chosen.appearance === 'system' ? system : chosen.appearance) === 'dark';
    const changeLook = (change) => {
      const next = { ...chosen, ...change };
      setChosen(next);
      keep(KEY, next);
    };
    return { ...chosen, dark, palette: dark ? PALETTES.dark : PALETTES.light, changeLook };
  }, [chosen, system]);

  return <LookContext value={look}>{children}</LookContext>;
}

export const useLook = () => useContext(LookContext);
export const usePalette = () => useLook().palette;
