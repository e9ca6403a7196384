import { range } from 'es-toolkit/math/range';

import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from '../../src/services/statement-cache';

/** Each statement returns its parameters as its rows, and rejects when the first one is "fail". */
function createTestCache() {
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const cache = createStatementCache(async (sql) => {
    preparedSql.push(sql);
    return {
      async selectRows(parameters) {
        if (parameters[0] === 'fail') throw new Error('step failed');
        return [...parameters];
      },
      async finalize() {
        finalizedSql.push(sql);
      },
    };
  });
  return { cache, preparedSql, finalizedSql };
}

it('prepares a repeated query once', async () => {
  const { cache, preparedSql } = createTestCache();

  await cache.selectRows('A', [1]);
  await cache.selectRows('A', [2]);

  expect(preparedSql).toEqual(['A']);
});

it('passes new parameters to a cached statement', async () => {
  const { cache } = createTestCache();
  await cache.selectRows('A', [1]);

  expect(await cache.selectRows('A', [2])).toEqual([2]);
});

it('prepares another statement for a concurrent query', async () => {
  const { cache, preparedSql } = createTestCache();
  await cache.selectRows('A');

  await Promise.all([cache.selectRows('A'), cache.selectRows('A')]);

  expect(preparedSql).toEqual(['A', 'A']);
});

it('finalizes the second statement of two concurrent queries', async () => {
  const { cache, finalizedSql } = createTestCache();

  await Promise.all([cache.selectRows('A'), cache.selectRows('A')]);

  expect(finalizedSql).toEqual(['A']);
});

it('finalizes a statement that fails', async () => {
  const { cache, finalizedSql } = createTestCache();

  await expect(cache.selectRows('A', ['fail'])).rejects.toThrow('step failed');

  expect(finalizedSql).toEqual(['A']);
});

it('finalizes the least recently used statement when the cache is full', async () => {
  const { cache, finalizedSql } = createTestCache();
  for (const index of range(MAX_CACHED_STATEMENT_COUNT)) await cache.selectRows(`query ${index}`);
  await cache.selectRows('query 0');

  await cache.selectRows('new query');

  expect(finalizedSql).toEqual(['query 1']);
});

it('finalizes every cached statement on finalizeStatements', async () => {
  const { cache, finalizedSql } = createTestCache();
  await cache.selectRows('A');
  await cache.selectRows('B');

  await cache.finalizeStatements();

  expect(finalizedSql).toEqual(['A', 'B']);
});
