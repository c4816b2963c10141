async function fillShareForm(app, {ssid, password}) {
  await app.press(app.t('home:share.title'));
  await app.type(app.t('sharing:form.name'), ssid);
  await app.type(app.t('common:password.label'), password);
}

module.exports = {fillShareForm};
