import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

/** Headers and footers do not scroll, so they must leave room for the content. */
const MAX_BAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits how far the phone's text size enlarges each AppText in `children`. */
export function FontScaleLimit({children}: PropsWithChildren): ReactElement {
  return (
    <MaxFontScaleContext.Provider value={MAX_BAR_FONT_SCALE}>
      {children}
    </MaxFontScaleContext.Provider>
  );
}

export function useMaxFontScale(): number | undefined {
  return useContext(MaxFontScaleContext);
}
