import type { FakeLauncher } from '../fakes/launcher';

/** Also opens a web link in a new tab, and saves a file as a download. */
export function bindLauncherToBrowser(launcher: FakeLauncher): FakeLauncher {
  return {
    ...launcher,

    async openUrl(url) {
      const isOpened = await launcher.openUrl(url);
      if (isOpened && /^https?:/i.test(url)) {
        window.open(url, '_blank', 'noopener');
      }
      return isOpened;
    },

    async openFile(file, options) {
      const isOpened = await launcher.openFile(file, options);
      if (isOpened) {
        Object.assign(document.createElement('a'), {
          href: file.uri,
          download: file.title,
        }).click();
      }
      return isOpened;
    },
  };
}
