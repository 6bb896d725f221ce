import { createWaveform, resampleLevels, toLevel } from './waveformLevels';

it.each([
  [undefined, 0],
  [-160, 0],
  [-25, 50],
  [0, 100],
  [3, 100],
])('converts the metering %s dB to the level %i', (meteringDb, expectedLevel) => {
  expect(toLevel(meteringDb)).toBe(expectedLevel);
});

it('averages levels into fewer bars', () => {
  expect(resampleLevels([0, 20, 60, 100], 2)).toEqual([10, 80]);
});

it('repeats levels over more bars', () => {
  expect(resampleLevels([10, 90], 4)).toEqual([10, 10, 90, 90]);
});

it('gives the loudest part of a 3-minute recording the full height', () => {
  const waveform = createWaveform([...Array(900).fill(10), ...Array(900).fill(40)]);

  expect(waveform).toEqual([...Array(32).fill(25), ...Array(32).fill(100)]);
});

it('keeps a silent recording flat', () => {
  expect(createWaveform([0, 0, 0])).toEqual(Array(64).fill(0));
});
