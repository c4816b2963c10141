import {act, fireEvent, screen} from '@testing-library/react-native';
import jsQR from 'jsqr';
import {Path} from 'react-native-svg';

import {wifiEntryCollection} from '../../src/storage/wifiEntries';
import {advanceTime, openTab, press, typeText} from './renderApp';

const MODULE_PIXELS = 4;
const QUIET_ZONE_MODULES = 4;

/** Presses the button with `name` twice, with no render between the presses. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(100);
}

export async function fillShareForm({ssid, password}) {
  await press('Share');
  await typeText('Network name', ssid);
  await typeText('Password', password);
}

export async function openEntryOption(ssid, optionName) {
  await openTab('Vault');
  await press(`Options for ${ssid}`);
  await press(optionName);
}

export async function readStoredEntries({keyValueStore}) {
  return (await wifiEntryCollection.readAll(keyValueStore)).values;
}

/** Rasterises the horizontal strokes of the code on screen and decodes them with jsQR. */
export function decodeShownCode() {
  const {d: pathData, strokeWidth} = screen
    .getByLabelText(/^QR code/)
    .findByType(Path).props;
  const strokes = [...pathData.matchAll(/M(\S+) (\S+) L(\S+)/g)].map(
    ([, startX, y, endX]) => ({
      row: Math.floor(y / strokeWidth) + QUIET_ZONE_MODULES,
      startColumn: Math.round(startX / strokeWidth) + QUIET_ZONE_MODULES,
      endColumn: Math.round(endX / strokeWidth) + QUIET_ZONE_MODULES,
    }),
  );
  const size = (strokes.at(-1).row + 1 + QUIET_ZONE_MODULES) * MODULE_PIXELS;
  const pixels = new Uint32Array(size * size).fill(0xffffffff);
  for (const {row, startColumn, endColumn} of strokes) {
    for (let y = row * MODULE_PIXELS; y < (row + 1) * MODULE_PIXELS; y += 1) {
      pixels.fill(
        0xff000000,
        y * size + startColumn * MODULE_PIXELS,
        y * size + endColumn * MODULE_PIXELS,
      );
    }
  }
  return jsQR(new Uint8ClampedArray(pixels.buffer), size, size).data;
}
