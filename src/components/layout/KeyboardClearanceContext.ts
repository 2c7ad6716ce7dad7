import {createContext} from 'react';

/** The distance above the keyboard at which a focused field clears its screen's footer. */
export const KeyboardClearanceContext = createContext(0);
