const FIELD_IDS = {
  tlsInspector: 'website',
  headerCheck: 'website',
  domainLookup: 'domain',
  emailDns: 'domain',
};

/** Opens `toolId`, types `text` if it has a field, and presses Run. */
async function startLookup(app, toolId, text) {
  await app.openTool(toolId);
  if (FIELD_IDS[toolId]) {
    await app.type(app.t(`lookups:fields.${FIELD_IDS[toolId]}`), text);
  }
  await app.press(app.t('common:actions.run'));
}

module.exports = {startLookup};
