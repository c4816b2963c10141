import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Note} from '../../components/Note';
import {buildGuestCardHtml} from '../../core/wifi/guestCard';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {QR_PRESETS} from '../../theme/tokens';

export function PrintCardButton({network, includesPassword}) {
  const {t, i18n} = useTranslation();
  const {printer} = useServices();

  const printAction = useAction(async () => {
    const html = await buildGuestCardHtml({
      network,
      includesPassword,
      color: QR_PRESETS[network.colorPreset ?? 0].colors.at(-1),
      language: i18n.language,
      labels: {
        heading: t('sharing:code.cardHeading'),
        name: t('sharing:form.name'),
        password: t('common:password.label'),
        instruction: t('sharing:code.cardInstruction'),
      },
    });
    await printer.printHtml({html, jobName: t('sharing:code.title')});
  });

  return (
    <>
      {printAction.hasFailed && (
        <Note tone="error">{t('sharing:code.printFailed')}</Note>
      )}
      <Button
        variant="secondary"
        icon="print"
        label={t('sharing:code.print')}
        isBusy={printAction.isRunning}
        onPress={printAction.run}
      />
    </>
  );
}
