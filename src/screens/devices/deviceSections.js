/** Groups `devices` by presence. `isComplete` is false while a scan runs and after Stop. */
export function buildPresenceSections(t, devices, {isComplete}) {
  const filterByPresence = presence =>
    devices.filter(device => device.presence === presence);
  const newDevices = filterByPresence('new');
  return [
    {key: 'new', title: t('devices:sections.new'), data: newDevices},
    {
      key: 'present',
      title:
        newDevices.length > 0
          ? t('devices:sections.seenBefore')
          : t('devices:sections.found'),
      data: filterByPresence('present'),
    },
    {
      key: 'absent',
      title: isComplete
        ? t('devices:presence.absent')
        : t('devices:sections.notFoundYet'),
      data: filterByPresence('absent'),
    },
  ];
}
