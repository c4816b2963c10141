import {useTranslation} from 'react-i18next';

import {ToolIntro} from '../../components/ToolIntro';

export function DevicesIntro() {
  const {t} = useTranslation();
  return (
    <ToolIntro
      icon="devices"
      title={t('devices:intro.title')}
      message={t('devices:intro.message')}
      points={[
        t('devices:intro.names'),
        t('devices:intro.changes'),
        t('devices:intro.actions'),
      ]}
    />
  );
}
