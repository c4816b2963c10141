import {ROUTES} from '../../navigation/routeNames';

/** Shows a just-saved entry's code in place of the screens that created it. */
export function showSavedCode(navigation, entryId) {
  const [tabsRoute] = navigation.getState().routes;
  navigation.reset({
    index: 1,
    routes: [
      tabsRoute,
      {name: ROUTES.qrDisplay, params: {entryId, isJustSaved: true}},
    ],
  });
}
