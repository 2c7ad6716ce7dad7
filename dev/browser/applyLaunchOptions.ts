import {buildPhonePath, type LaunchOptions, type PreviewPlatform} from '../previewPlatform';
import {applyFontScale} from './applyFontScale';

/** Applies the options in the page URL. Only `fontScale` stays, so a reload is a plain restart. */
export async function applyLaunchOptions(platform: PreviewPlatform): Promise<void> {
  const optionsJson = new URLSearchParams(location.search).get('launch') ?? '{}';
  const {
    tokens,
    initialUrl,
    fontScale,
    deniedPermissions = [],
  }: LaunchOptions = JSON.parse(optionsJson);
  history.replaceState(null, '', buildPhonePath(fontScale ? {fontScale} : undefined));

  deniedPermissions.forEach(permission => platform.permissions.setStatus(permission, 'blocked'));
  if (fontScale) {
    applyFontScale(fontScale);
  }
  if (initialUrl) {
    platform.links.setInitialUrl(initialUrl);
  }
  if (tokens) {
    await platform.tokenStorage.write(JSON.stringify(tokens));
  }
}
