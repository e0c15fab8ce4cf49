import { readFileSync } from 'node:fs';
import { openMemoryBooks } from '../test/kit/nodeBooks';
import { runCommand, typedPath } from './lib/command';
import { playStory } from './lib/playStory';

runCommand(async () => {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error('Usage: npm run --silent play -- STORY.jsonl');
  }
  const story = readFileSync(typedPath(file), 'utf8');
  await playStory(openMemoryBooks, story, figures => console.log(JSON.stringify(figures)));
});
