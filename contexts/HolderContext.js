// What every header shows of who is recording. Only a shared phone has anything.
import { createContext } from 'react';

export const HolderContext = createContext(null);
