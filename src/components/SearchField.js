import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';
import {TextField} from './TextField';

const MAX_QUERY_LENGTH = 64;

export function SearchField({label, value, onChangeText}) {
  const {t} = useTranslation();
  return (
    <TextField
      icon="search"
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      value={value}
      onChangeText={onChangeText}
      accessory={
        value !== '' && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common:actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
