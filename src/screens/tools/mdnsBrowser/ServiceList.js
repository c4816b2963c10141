import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {getServiceKey} from '../../../core/lan/mdnsBrowse';
import {groupServices} from './serviceGroups';
import {ServiceRow} from './ServiceRow';

export function ServiceList({services}) {
  const {t} = useTranslation();
  return groupServices(services).map(group => (
    <Fragment key={group.kind}>
      <SectionTitle>{t(`lanTools:mdns.kinds.${group.kind}`)}</SectionTitle>
      <RowGroup>
        {group.services.map(service => (
          <ServiceRow
            key={getServiceKey(service)}
            service={service}
            icon={group.icon}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
