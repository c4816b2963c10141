import {screen} from '@testing-library/react-native';

import {openTab, renderApp, typeText} from '../../support/renderApp';

test('the list holds 18 tools', async () => {
  await renderApp();

  await openTab('Tools');

  expect(screen.getAllByRole('button')).toHaveLength(18);
});

test('search matches a keyword in any case and width', async () => {
  await renderApp();
  await openTab('Tools');

  await typeText('Search tools', ' ＳＳＬ ');

  expect(screen.getByText('TLS Inspector')).toBeOnTheScreen();
  expect(screen.queryByText('DNS Compare')).toBeNull();
});

test('search works in the user’s language, without accents', async () => {
  await renderApp({languageTags: ['es-ES']});
  await openTab('Utilidades');

  await typeText('Buscar utilidades', 'contrasena');

  expect(screen.getByText('Generador de contraseñas')).toBeOnTheScreen();
});
