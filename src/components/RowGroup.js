import {Children, Fragment} from 'react';

import {Divider} from './Divider';
import {Surface} from './Surface';

/** A card of rows with a divider between each pair. */
export function RowGroup({children, ...surfaceProps}) {
  return (
    <Surface isPadded={false} {...surfaceProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}
