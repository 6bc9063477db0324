import { SAMPLE_RATE_HZ } from './wav';

const TURN = 2 * Math.PI;
/** A square wave at this pitch is what bedroom fire alarms use to wake heavy sleepers. */
const WAKING_HZ = 520;
/** A phone's speaker and the ear are both at their best up to about here. */
const TOP_HZ = 3000;
/** Every burst starts and ends at zero, so that neither the joins nor the loop click. */
const EDGE_S = 0.004;

function sampled(lengthS: number, levelAt: (timeS: number) => number): number[] {
  return Array.from({ length: Math.round(lengthS * SAMPLE_RATE_HZ) }, (_, n) => levelAt(n / SAMPLE_RATE_HZ));
}

function peakingAt(peak: number, samples: number[]): number[] {
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}

function repeated(times: number, ...parts: number[][]): number[] {
  return Array.from({ length: times }, () => parts).flat(2);
}

function rest(lengthS: number): number[] {
  return sampled(lengthS, () => 0);
}

/** A gliding square wave. Its harmonics fade out above TOP_HZ, before they can alias. */
function burst(lengthS: number, fromHz: number, toHz: number): number[] {
  const samples = sampled(lengthS, (timeS) => {
    const pitchHz = fromHz + ((toHz - fromHz) * timeS) / lengthS;
    const phase = (TURN * timeS * (fromHz + pitchHz)) / 2;
    const wave = [1, 3, 5].reduce((sum, harmonic) => {
      const fade = Math.min(1, Math.max(0, 1 - (harmonic * pitchHz - TOP_HZ) / 1000));
      return sum + (fade * Math.sin(harmonic * phase)) / harmonic;
    }, 0);
    return wave * Math.min(1, timeS / EDGE_S, (lengthS - timeS) / EDGE_S);
  });
  return peakingAt(0.97, samples);
}

function bell(pitchHz: number, sinceS: number): number {
  if (sinceS < 0) return 0;
  const tone = Math.sin(TURN * pitchHz * sinceS) + 0.2 * Math.sin(TURN * 2 * pitchHz * sinceS);
  return tone * Math.min(1, sinceS / 0.01) * Math.exp(-5 * sinceS);
}

const blasts = repeated(3, burst(0.44, WAKING_HZ, WAKING_HZ), rest(0.06));
const whoops = repeated(5, burst(0.3, 900, TOP_HZ));

export const SOUNDS = {
  // 27 s: iOS plays its default sound in place of one of 30 s or more.
  'siren.wav': repeated(9, whoops, blasts),
  'chime.wav': peakingAt(
    0.6,
    sampled(1.6, (timeS) => bell(1047, timeS) + bell(784, timeS - 0.28)),
  ),
  // Each turn of the loop is an extra tick, so it is not kept short.
  'silence.wav': rest(10),
};
