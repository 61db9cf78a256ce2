import {Children, type ReactElement, type ReactNode} from 'react';
import {Divider} from './Divider';

type Props = {children: ReactElement[]};

/** Puts a divider between the rows of a short list inside a Card. */
export function DividedList({children}: Props): ReactNode {
  return Children.map(children, (child, index) => (
    <>
      {index > 0 && <Divider />}
      {child}
    </>
  ));
}
