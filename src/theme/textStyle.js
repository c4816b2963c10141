import {TYPOGRAPHY} from './tokens';

/**
 * Returns the style of `variant` at `textScale`. No variant grows by more points
 * than body text does, as with the system's own scaling, so headings still fit.
 */
export function getTextStyle(variant, textScale) {
  const style = TYPOGRAPHY[variant];
  const growth =
    Math.min(style.fontSize, TYPOGRAPHY.body.fontSize) * (textScale - 1);
  const fontSize = style.fontSize + growth;
  return {
    ...style,
    fontSize,
    lineHeight: Math.round((style.lineHeight * fontSize) / style.fontSize),
  };
}
