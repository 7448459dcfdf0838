import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import type { Routes } from '../consts/routes';
import { address } from '../services/address';

/** On the web the page itself is the invite. The app is opened by one, or handed it as `voiceshoppinglist://join?link=…`. */
function inviteAt(path: string): string | null {
  const { pathname, searchParams, href } = new URL(path, address.server ?? 'https://app.invalid');
  if (!/^\/join(\/|$)/.test(pathname)) return null;
  return searchParams.get('link') ?? address.openedAt ?? href;
}

/** Only an invite has an address, so that no link can open a screen that acts, as Share does. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['voiceshoppinglist://', ...(address.server ? [address.server] : [])],
  // React Native's own misses a link that arrives while the app runs with no screen.
  ...(address.openedAt === null && { getInitialURL: getLinkingURL }),
  getStateFromPath(path) {
    const link = inviteAt(path);
    return link === null ? undefined : { index: 1, routes: [{ name: 'Home' }, { name: 'Join', params: { link } }] };
  },
  getActionFromState: (state) => ({ type: 'RESET', payload: state }),
  getPathFromState({ routes }) {
    const link = (routes.at(-1)?.params as Routes['Join'])?.link;
    return link && link === address.openedAt ? new URL(link).pathname + new URL(link).hash : '/';
  },
};
