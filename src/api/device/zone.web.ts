/** A browser's Date follows the device by itself. */
export const movedZone = (): string | null => null;
