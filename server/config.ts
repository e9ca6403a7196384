import { z } from 'zod';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
}

/** Omits the received value, which can hold a password. */
const DATABASE_URL_MESSAGE =
  'DATABASE_URL must be set to a PostgreSQL URL, such as postgres://user:password@localhost:5432/scripture';

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  HOST: z.string().min(1, 'HOST must be an address to listen on').default('0.0.0.0'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, {
      error: ({ input }) => `PORT must be an integer between 0 and 65535, received "${input}"`,
    })
    .transform(Number)
    .default(3000),
});

/** Throws an error that names each missing or invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(result.error.issues.map(({ message }) => message).join('; '));
  return { databaseUrl: result.data.DATABASE_URL, host: result.data.HOST, port: result.data.PORT };
}
