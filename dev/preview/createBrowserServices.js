import {createFakeServices} from '../createFakeServices';

/** Keeps a stand-in's items in `localStorage`, with one write for each burst of changes. */
function getPersistence(name) {
  const storageKey = `porchlight.${name}`;
  let timer;
  return {
    initialItems: JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
    onChange(items) {
      clearTimeout(timer);
      timer = setTimeout(() =>
        localStorage.setItem(
          storageKey,
          JSON.stringify(Object.fromEntries(items)),
        ),
      );
    },
  };
}

async function printHtml({html}) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

/** The stand-ins, with the browser's storage, language, clipboard and print dialog. */
export function createBrowserServices(outcomes) {
  const copyText = text => navigator.clipboard.writeText(text);
  return {
    ...createFakeServices({
      outcomes,
      languageTags: navigator.languages,
      getPersistence,
    }),
    clipboard: {copyText, copySensitiveText: copyText},
    printer: {printHtml},
  };
}
