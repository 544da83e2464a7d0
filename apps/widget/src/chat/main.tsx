import './styles/layout.css';
import './styles/transcript.css';
import './styles/forms.css';

import type { Widget } from '@baton/contracts';
import { render } from 'preact';

import { language } from '../i18n/language';
import { ChatController } from './ChatController';
import { Chat } from './components/Chat';
import { addPageListener, postToPage } from './page';

const widget = JSON.parse(document.getElementById('widget')?.textContent ?? '') as Widget;
const controller = new ChatController(widget);
const { store } = controller;

addPageListener(message => controller.handlePageMessage(message));
addEventListener('offline', () => store.updateState({ isOffline: true }));
addEventListener('online', () => {
  store.updateState({ isOffline: false });
  controller.resumeSync();
});
document.addEventListener('visibilitychange', () => {
  store.updateState({ isPageVisible: !document.hidden });
  if (!document.hidden) {
    controller.resumeSync();
  }
});

document.documentElement.lang = language;
render(<Chat controller={controller} />, document.body);
postToPage({ type: 'ready' });
