/** Returns the `TextField` props of a MAC address field. */
export function getMacInputProps(t) {
  return {
    label: t('devices:mac.label'),
    hint: t('devices:mac.hint'),
    placeholder: 'XX:XX:XX:XX:XX:XX',
    autoCapitalize: 'characters',
    keyboardType: 'ascii-capable',
  };
}
