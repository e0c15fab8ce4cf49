import type { Books } from '../books';
import { removeUnlistedCopies } from './safetyCopies';

/** Removes old shared files, and safety copies that are not listed. Never fails. */
export async function tidyFiles(books: Books): Promise<void> {
  await books.device.files.clearOld();
  await removeUnlistedCopies(books).catch(() => {});
}
