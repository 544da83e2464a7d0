import type { Error as ErrorBody, Widget } from '@baton/contracts';

import { mountWidget } from './widget';

async function startWidget(script: HTMLScriptElement): Promise<void> {
  const widgetUrl = new URL(`/webchat/widgets/${script.dataset.widgetKey}`, script.src).href;
  const response = await fetch(widgetUrl);
  if (!response.ok) {
    throw new Error(((await response.json()) as ErrorBody).message);
  }
  const widget = (await response.json()) as Widget;
  if (document.readyState === 'loading') {
    await new Promise(resolve => addEventListener('DOMContentLoaded', resolve));
  }
  mountWidget(widget, new URL(`${widgetUrl}/chat`));
}

startWidget(document.currentScript as HTMLScriptElement).catch((error: unknown) =>
  console.warn('The Baton widget did not start.', error)
);
