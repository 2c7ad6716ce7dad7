import {createContext} from 'react';
import {spacing} from '../../theme';

/** The bottom padding with which a list clears its screen's floating button and safe area. */
export const ScrollEndPaddingContext = createContext<number>(spacing.lg);
