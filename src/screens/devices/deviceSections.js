export function buildPresenceSections(t, devices, {newTitle, absentTitle}) {
  const filterByPresence = presence =>
    devices.filter(device => device.presence === presence);
  const newDevices = filterByPresence('new');
  return [
    {key: 'new', title: newTitle, data: newDevices},
    {
      key: 'present',
      title:
        newDevices.length > 0
          ? t('devices:sections.seenBefore')
          : t('devices:sections.found'),
      data: filterByPresence('present'),
    },
    {key: 'absent', title: absentTitle, data: filterByPresence('absent')},
  ];
}
