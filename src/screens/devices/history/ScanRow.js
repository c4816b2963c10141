import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {joinDetails} from '../../../core/joinDetails';
import {useFormatters} from '../../../hooks/useFormatters';

/** A scan in History. It is a checkbox when `isSelecting`. */
export const ScanRow = memo(({summary, isSelecting, isSelected, onPress}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailingIcon: isSelected ? 'check-box' : 'check-box-outline-blank',
  };

  return (
    <ListRow
      title={formatDateTime(summary.startedAt)}
      subtitle={joinDetails([
        t('devices:deviceCount', {count: summary.deviceCount}),
        summary.ssid ?? summary.subnet,
      ])}
      badge={
        summary.newCount > 0 && (
          <Badge
            tone="warning"
            label={t('devices:history.newCount', {count: summary.newCount})}
          />
        )
      }
      onPress={() => onPress(summary.id)}
      {...(isSelecting && checkboxProps)}
    />
  );
});
