import type { TFunction } from 'i18next';
import { z } from 'zod';

import { endpointSchema, type Server } from './server';
import {
  DEFAULT_PORT,
  type Endpoint,
  formatOrigin,
  MAX_PORT,
  parsePort,
  parseServerAddress,
} from './serverAddress';

const MAX_NAME_LENGTH = 60;

export type ServerFormValues = {
  name: string;
  host: string;
  port: string;
  useTls: boolean;
  password: string;
};
type AddressValues = Pick<ServerFormValues, 'host' | 'port' | 'useTls'>;

/** An empty `password` keeps the stored one. */
export type ServerDraft = { name: string; endpoint: Endpoint; password: string };

export function getInitialFormValues(server: Server | undefined): ServerFormValues {
  return {
    name: server?.name ?? '',
    host: server?.host ?? '',
    port: String(server?.port ?? DEFAULT_PORT),
    useTls: server?.useTls ?? false,
    password: '',
  };
}

/** A port or scheme in the host field overrides the other fields. Invalid values give undefined. */
export function resolveEndpoint(values: AddressValues): Endpoint | undefined {
  const address = parseServerAddress(values.host);
  const port = address?.port ?? parsePort(values.port);
  if (address === undefined || port === undefined) {
    return undefined;
  }
  return { host: address.host, port, useTls: address.useTls ?? values.useTls };
}

/** `passwordOrigin` is the origin that the stored password was entered for, if there is one. */
export function canKeepPassword(values: AddressValues, passwordOrigin: string | null): boolean {
  const endpoint = resolveEndpoint(values);
  return endpoint !== undefined && formatOrigin(endpoint) === passwordOrigin;
}

function hasValidPort({ host, port }: AddressValues): boolean {
  return parseServerAddress(host)?.port !== undefined || parsePort(port) !== undefined;
}

export function createServerFormSchema(
  t: TFunction,
  passwordOrigin: string | null,
): z.ZodType<ServerDraft, ServerFormValues> {
  const valuesSchema = z
    .object({
      name: z
        .string()
        .trim()
        .max(MAX_NAME_LENGTH, t('servers.errors.tooLong', { max: MAX_NAME_LENGTH })),
      host: z.string().refine(parseServerAddress, t('servers.errors.host')),
      port: z.string(),
      useTls: z.boolean(),
      password: z.string(),
    })
    .refine(hasValidPort, { path: ['port'], error: t('servers.errors.range', { max: MAX_PORT }) })
    .refine((values) => values.password !== '' || canKeepPassword(values, passwordOrigin), {
      path: ['password'],
      error: t('servers.errors.password'),
    });

  return valuesSchema.transform((values) => {
    const endpoint = endpointSchema.parse(resolveEndpoint(values));
    const name = values.name || endpoint.host.slice(0, MAX_NAME_LENGTH);
    return { name, endpoint, password: values.password };
  });
}
