import type { Runtime } from './runtime';

/** Explains a denied permission, and opens the app's system settings if the user agrees. */
export async function offerSystemSettings(
  { dialog, links }: Runtime,
  text: { title: string; message: string },
): Promise<void> {
  const request = { ...text, confirmLabel: 'Open settings', cancelLabel: 'Not now' };
  if (await dialog.requestConfirmation(request)) {
    await links.openSystemSettings();
  }
}
