import { applyBrandColor } from '../brandColor';
import { CHAT_ICON, COLLAPSE_ICON } from '../iconPaths';
import styles from './loader.css?inline';
import { text } from './text';

/** Defined in vite.config.ts. */
declare const LAUNCHER_THEME_CSS: string;

export const ELEMENT_NAME = 'baton-widget';

const FULL_SCREEN_QUERY = '(max-width:520px),(max-height:520px)';

export interface ViewState {
  isOpen: boolean;
  /** Whether the chat's script runs in the iframe. */
  isReady: boolean;
  unreadCount: number;
}

interface View {
  dialog: HTMLDialogElement;
  launcher: HTMLButtonElement;
  status: HTMLOutputElement;
}

/** Adds the widget to the page, in a shadow root that the site's styles do not reach. */
export function createView(color: string): View {
  const view = {
    dialog: document.createElement('dialog'),
    launcher: document.createElement('button'),
    status: document.createElement('output'),
  };
  const host = document.body.appendChild(document.createElement(ELEMENT_NAME));
  const root = host.attachShadow({ mode: 'open' });
  // Unlike a style element, a constructed sheet needs no exception in the site's CSP.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(styles + LAUNCHER_THEME_CSS);
  root.adoptedStyleSheets = [sheet];
  root.append(view.dialog, view.launcher, view.status);
  applyBrandColor(host, color);

  // A phone's keyboard shrinks and pans the visual viewport, which fixed elements ignore.
  const viewport = visualViewport;
  for (const eventName of ['resize', 'scroll']) {
    viewport?.addEventListener(eventName, () => {
      host.style.setProperty('--top', `${viewport.scale > 1 ? 0 : viewport.offsetTop}px`);
      host.style.setProperty('--height', `${viewport.height * viewport.scale}px`);
    });
  }
  return view;
}

export function renderView({ dialog, launcher, status }: View, state: ViewState): void {
  const { isOpen, isReady, unreadCount } = state;
  const isConnecting = isOpen && !isReady;
  const unreadText = unreadCount && !isOpen ? text.formatUnreadCount(unreadCount) : '';

  launcher.innerHTML = `<svg viewBox="0 0 24 24"><path d="${isOpen ? COLLAPSE_ICON : CHAT_ICON}"/></svg>`;
  launcher.ariaLabel = isOpen ? text.close : text.open + (unreadText && `, ${unreadText}`);
  launcher.ariaExpanded = String(isOpen);
  if (unreadText) {
    launcher.appendChild(document.createElement('b')).textContent =
      unreadCount > 9 ? '9+' : String(unreadCount);
  }
  status.textContent = isConnecting ? text.connecting : unreadText;
  status.className = isConnecting ? 'visible' : '';

  if (!isOpen || !isReady) {
    dialog.close();
  } else if (!dialog.open) {
    // Full screen is modal, so that focus and screen readers stay out of the covered page.
    dialog[matchMedia(FULL_SCREEN_QUERY).matches ? 'showModal' : 'show']();
  }
}
