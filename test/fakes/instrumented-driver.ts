import type { SqliteDriver, SqlValue } from '../../src/services/database';

/** Wraps a real driver, records each statement, and fails the statements that `shouldFail` selects. */
export class InstrumentedDriver implements SqliteDriver {
  readonly statements: string[] = [];
  shouldFail: (sql: string) => boolean = () => false;
  failureMessage = 'database or disk is full';

  constructor(private readonly driver: SqliteDriver) {}

  async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
    this.recordStatement(sql);
    return this.driver.selectRows<Row>(sql, parameters);
  }

  async executeStatement(sql: string, parameters?: readonly SqlValue[]) {
    this.recordStatement(sql);
    return this.driver.executeStatement(sql, parameters);
  }

  async executeScript(sql: string) {
    this.recordStatement(sql);
    return this.driver.executeScript(sql);
  }

  closeConnection() {
    return this.driver.closeConnection();
  }

  private recordStatement(sql: string) {
    this.statements.push(sql);
    if (this.shouldFail(sql)) throw new Error(this.failureMessage);
  }
}
