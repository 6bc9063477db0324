import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

/** The rows of a flush card, with a rule between each. */
export function Rows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}
