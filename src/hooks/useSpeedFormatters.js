import {useTranslation} from 'react-i18next';

import {useFormatters} from './useFormatters';

function getFractionDigitCount(value) {
  if (value >= 100) {
    return 0;
  }
  return value >= 1 ? 1 : 2;
}

export function useSpeedFormatters() {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const formatFigure = value =>
    formatNumber(value, getFractionDigitCount(value));
  return {
    formatFigure,
    formatSpeed: mbps => t('speed:units.speed', {value: formatFigure(mbps)}),
    formatSize: bytes =>
      t('speed:units.size', {value: formatFigure(bytes / 1e6)}),
  };
}
