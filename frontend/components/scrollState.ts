import { createContext, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The scroll offset, in points, at which the title of a `DetailHero` has left the screen. */
const HERO_TITLE_OFFSET = 80;

type ScrollState = {
  isScrolled: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Whether the enclosing `ScrollContent` or `VirtualList` is scrolled past a hero's title. */
export const IsScrolledContext = createContext(false);

export function useScrollState(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    isScrolled,
    handleScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > HERO_TITLE_OFFSET),
  };
}
