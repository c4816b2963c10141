import {ListScreen} from '../../components/ListScreen';
import {sortDevices} from '../../core/devices/deviceList';
import {DeviceRow} from './DeviceRow';

/** A `ListScreen` whose `sections` hold devices. */
export function DeviceListScreen({sections, ...listProps}) {
  return (
    <ListScreen
      sections={sections.map(section => ({
        ...section,
        data: sortDevices(section.data),
      }))}
      getRowKey={device => device.id}
      renderRow={device => <DeviceRow device={device} />}
      {...listProps}
    />
  );
}
