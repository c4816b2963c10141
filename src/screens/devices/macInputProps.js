/** Returns the `TextField` props of a MAC address field. */
export function getMacInputProps(t) {
  return {
    label: t('devices:mac.label'),
    hint: t('devices:mac.hint'),
    placeholder: 'A4:B1:C2:D3:E4:F5',
    autoCapitalize: 'characters',
    keyboardType: 'ascii-capable',
  };
}
