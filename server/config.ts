import { z } from 'zod';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
}

const environmentSchema = z.object({
  // The message omits the received value, which can hold a password.
  DATABASE_URL: z
    .string('DATABASE_URL must be set to a PostgreSQL URL, such as postgres://user:password@localhost:5432/scripture')
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string('HOST must be an address to listen on').min(1).default('0.0.0.0'),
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
