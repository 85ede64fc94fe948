// How much of the screen's foot is covered by the home bar and a floating tab bar.
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Native tabs leave this at 0: their bar is already part of the safe area.
export const TabBarContext = createContext(0);

export const useBottomClearance = () => useSafeAreaInsets().bottom + useContext(TabBarContext);
