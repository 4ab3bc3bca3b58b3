import { MODEL_SIDE, trackPose } from '@fitness/domain/rules/poseTracking';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

// The build bundles this apart from the app, and puts the runtime and the model beside it.
const tracker = (async () => {
  await loadLiteRt('./');
  const model = await loadAndCompile('./model.tflite', { accelerator: 'wasm' });
  return trackPose(async (pixels) => {
    const input = new Tensor(pixels, [1, MODEL_SIDE, MODEL_SIDE, 3]);
    const outputs = await model.run(input);
    const [landmarks = [], presence = []] = outputs.slice(0, 2).map((output) => output.toTypedArray());
    for (const tensor of [input, ...outputs]) tensor.delete();
    return [landmarks, presence];
  });
})();

self.onmessage = ({ data: pixels }: MessageEvent<Uint8ClampedArray>) =>
  tracker
    .then((track) => track({ pixels, channels: 4 }))
    .then((points) => self.postMessage(points), reportError);
