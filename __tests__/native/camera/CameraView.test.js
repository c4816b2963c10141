import {act, render, screen} from '@testing-library/react-native';

import {installFakeNitroCamera} from '../../support/fakeNitroCamera';

const {controller, listeners, session} = installFakeNitroCamera();
const {CameraView} = require('../../../src/native/camera/CameraView');

const onCodeScanned = jest.fn();
const onError = jest.fn();

function createCameraElement(props) {
  return (
    <CameraView
      isActive
      isTorchOn={false}
      onCodeScanned={onCodeScanned}
      onError={onError}
      {...props}
    />
  );
}

async function renderCamera(props) {
  render(createCameraElement(props));
  await act(async () => {});
}

beforeEach(() => jest.clearAllMocks());

test('an active view starts the back camera', async () => {
  await renderCamera();

  expect(session.configure.mock.lastCall[0]).toMatchObject([{input: 'back'}]);
  expect(session.start).toHaveBeenCalled();
});

test('an inactive view does not start the camera', async () => {
  await renderCamera({isActive: false});

  expect(session.start).not.toHaveBeenCalled();
});

test('the first code that holds text is reported', async () => {
  await renderCamera();

  listeners.onObjectsScanned([{value: undefined}, {value: 'WIFI:S:Home;;'}]);

  expect(onCodeScanned.mock.calls).toEqual([['WIFI:S:Home;;']]);
});

test('a frame without a code reports nothing', async () => {
  await renderCamera();

  listeners.onObjectsScanned([]);

  expect(onCodeScanned).not.toHaveBeenCalled();
});

test('a missing camera is reported to onError', async () => {
  const error = new Error('No back camera is available');
  session.configure.mockRejectedValueOnce(error);

  await renderCamera();

  expect(onError).toHaveBeenCalledWith(error);
});

test('the torch is set only once the camera is running', async () => {
  await renderCamera({isTorchOn: true});
  expect(controller.setTorchMode).not.toHaveBeenCalled();

  await act(async () => listeners.onStarted());

  expect(controller.setTorchMode).toHaveBeenCalledWith('on');
});

test('the torch is set again after the camera restarts', async () => {
  await renderCamera({isTorchOn: true});
  await act(async () => listeners.onStarted());

  await act(async () => listeners.onStopped());
  await act(async () => listeners.onStarted());

  expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('a missing torch is not a camera failure', async () => {
  controller.setTorchMode.mockRejectedValueOnce(new Error('No flash unit'));
  await renderCamera({isTorchOn: true});

  await act(async () => listeners.onStarted());

  expect(onError).not.toHaveBeenCalled();
});

test('switching the torch does not reconfigure the camera', async () => {
  await renderCamera();

  await screen.rerenderAsync(createCameraElement({isTorchOn: true}));

  expect(session.configure).toHaveBeenCalledTimes(1);
});
