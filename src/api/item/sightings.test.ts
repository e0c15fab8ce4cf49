import { watchSightings } from './sightings';

/** One letter for each frame, ten a second. A dot is a frame with no code. */
function counted(frames) {
  const sightings = watchSightings();
  return [...frames].flatMap((code, at) => sightings(code === '.' ? [] : [code], at * 100));
}

test.each([
  ['held for three seconds', 'a'.repeat(30), 'a'],
  ['blurred for half a second', 'aaa.....aaa.a.a.....aa', 'a'],
  ['taken away and shown again', 'aaa..........aaa', 'aa'],
  ['shown again after another', 'aaabbbbbbbbbbaaa', 'aba'],
  ['side by side with another', 'abababababababab', 'ab'],
  ['misread for one frame', 'aaaxaaa', 'a'],
])('a code that is %s', (_, frames, expected) => {
  expect(counted(frames).join('')).toBe(expected);
});

test('time without frames, as in the background, is not time out of view', () => {
  const sightings = watchSightings();
  const frames = [
    [['a'], 0],
    [['a'], 100],
    [[], 60_000],
    [['a'], 60_100],
    [['a'], 60_200],
  ];
  expect(frames.flatMap(([codes, now]) => sightings(codes, now))).toEqual(['a']);
});

test('one product read in two forms counts once, and a blank code never', () => {
  const sightings = watchSightings();
  const frames = [['012345000065', ' '], ['0012345000065', ''], ['012345000065'], ['01234565']];
  expect(frames.flatMap(codes => sightings(codes, 0))).toEqual(['0012345000065']);
});
