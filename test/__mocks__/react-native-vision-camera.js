import { createElement, useEffect } from 'react';
import { View } from 'react-native';

/** The phone's camera. The permission hook is the library's own, over this state. */
export const camera = {
  reset(state) {
    Object.assign(camera, {
      status: 'authorized',
      /** The status after the question. On Android, a first refusal leaves 'not-determined'. */
      answer: 'authorized',
      asked: 0,
      devices: [{ id: '0', position: 'back', hasTorch: true }],
      /** The props of the mounted Camera. */
      view: null,
      ...state,
    });
  },
  /** One analysed frame. The scanner reports every frame, with or without codes. */
  frame(...rawValues) {
    if (camera.view?.isActive) {
      const barcodes = rawValues.map(rawValue => ({ rawValue }));
      camera.view.outputs.forEach(output => output.onBarcodeScanned(barcodes));
    }
  },
};
camera.reset();

jest.doMock('react-native-vision-camera/src/VisionCamera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return camera.status;
    },
    async requestCameraPermission() {
      camera.asked++;
      camera.status = camera.answer;
      return camera.status === 'authorized';
    },
  },
}));

export const {
  useCameraPermission,
} = require('react-native-vision-camera/src/hooks/usePermission');

export const getAllCameraDevices = () => camera.devices;
export const getDefaultCameraDevice = async position =>
  camera.devices.find(device => device.position === position);

export function Camera(props) {
  useEffect(() => {
    camera.view = props;
    return () => {
      camera.view = null;
    };
  });
  return createElement(View, { testID: 'camera' });
}
