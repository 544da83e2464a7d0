import {
  buildLocalUrl,
  type PortName,
  type StackConfiguration,
} from '../../dev/launcher/configuration';

export function getStackConfiguration(): StackConfiguration {
  return JSON.parse(process.env.E2E_STACK ?? '');
}

/** Worker processes inherit the configuration through the environment. */
export function setStackConfiguration(configuration: StackConfiguration): void {
  process.env.E2E_STACK = JSON.stringify(configuration);
}

export function getUrl(service: PortName, path = ''): string {
  return buildLocalUrl(getStackConfiguration().ports[service]) + path;
}
