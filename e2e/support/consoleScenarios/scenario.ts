import type { ConsolePage } from '../ConsolePage';

/** Called with the name of each state, once the browser shows it. */
export type InspectPage = (name: string) => Promise<void>;

/** Navigates through a group of the console's pages and states. */
export type Scenario = (webConsole: ConsolePage, inspectPage: InspectPage) => Promise<void>;

/** The navigation item that leads to each page, then the links to follow from there. */
export type RouteByPageName = Record<string, Parameters<ConsolePage['openSection']>>;

export async function runScenario(
  scenario: Scenario,
  webConsole: ConsolePage,
  inspectPage: InspectPage
) {
  // A refused form asks before it is left.
  webConsole.page.on('dialog', dialog => dialog.accept());
  await scenario(webConsole, async name => {
    await webConsole.page.waitForLoadState();
    await inspectPage(name);
  });
}

export async function visitRoutes(
  webConsole: ConsolePage,
  inspectPage: InspectPage,
  routeByPageName: RouteByPageName
) {
  for (const [name, route] of Object.entries(routeByPageName)) {
    await webConsole.openSection(...route);
    await inspectPage(name);
  }
}
