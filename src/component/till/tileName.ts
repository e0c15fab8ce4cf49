/**
 * The two lines of a name that would need more, or null if it fits. What tells goods apart, such
 * as a size or a weight, is usually at the end, so it is the middle that is cut.
 */
export function cutInTheMiddle(name: string, letters: number): [string, string] | null {
  const words = name.split(' ');
  const fitting = (from: readonly string[]) => {
    let count = 1;
    while (count < from.length && from.slice(0, count + 1).join(' ').length <= letters) {
      count++;
    }
    return count;
  };
  const [head, tail] = [fitting(words), fitting([...words].reverse())];
  return head + tail >= words.length
    ? null
    : [words.slice(0, -tail).join(' '), words.slice(-tail).join(' ')];
}
