import { createContext } from 'react';
import type { Colours } from '../../store/paper/model/colours';

/** The colours in which every stage beneath it shows its picture and its marks. */
export const ColoursContext = createContext<Colours>('natural');
