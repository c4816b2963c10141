import {AppText} from '../AppText';

// Labels have fixed positions, so they would overlap at larger sizes.
const MAX_LABEL_SCALE = 1.2;

export function ChartLabel(props) {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      maxScale={MAX_LABEL_SCALE}
      {...props}
    />
  );
}
