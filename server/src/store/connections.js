import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Values come back as the domain holds them, whatever the time zone of this process.
const PARSERS = {
  [builtins.DATE]: text => text,
  [builtins.INT8]: Number,
  [builtins.TIMESTAMPTZ]: text => parseTimestamp(text).toISOString(),
};

const RELISTEN_MS = 1000;

// A connection can die without a word, as in a failover. These notice, and the pool replaces it.
const PATIENCE = {
  keepAlive: true,
  keepAliveInitialDelayMillis: 30000,
  connectionTimeoutMillis: 10000,
  query_timeout: 120000,
};

// SQLSTATE classes for connections, resources and shutdowns. pg's own errors have only words.
const OUTAGE_CODE = /^(08|53|55|57)...$/;
const OUTAGE_WORDS = /^(Connection terminated|Client .* not queryable|timeout|Query read timeout)/;

/** Whether a failure means that the database is out of reach for now. */
export const isOutage = ({ code, syscall, message }) =>
  Boolean(syscall) ||
  code === 'ECONNREFUSED' ||
  OUTAGE_CODE.test(code) ||
  OUTAGE_WORDS.test(message);

export const createPool = (connectionString, log) => {
  const pool = new pg.Pool({
    connectionString,
    ...PATIENCE,
    // Statements go out at once, so the database works on one while the next is being written.
    pipeline: true,
    // A process that hangs mid-write must not hold its company's clock for ever.
    idle_in_transaction_session_timeout: 60000,
    types: { getTypeParser: (oid, format) => PARSERS[oid] ?? getTypeParser(oid, format) },
  });
  // An unheard 'error' ends the process, and the pool hears only those of idle clients.
  pool.on('connect', client =>
    client.on('error', ({ code }) => log?.warn({ code }, 'A database connection broke'))
  );
  pool.on('error', () => {});
  return pool;
};

// After a failure, the statements that were already sent fail too, but say nothing of why.
const blamingFirstFailure = client => {
  let failure;
  return {
    database: client.database,
    query: sql =>
      client.query(sql).catch(error => {
        failure ??= error;
        throw failure;
      }),
  };
};

/** Runs `work(connection)` in a transaction, and resolves once it has committed. */
export const inTransaction = async (pool, work) => {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work(blamingFirstFailure(client));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    isBroken = await client.query('ROLLBACK').then(
      () => false,
      () => true
    );
    throw error;
  } finally {
    client.release(isBroken);
  }
};

/** Hears a NOTIFY channel, reconnecting whenever the connection drops. Resolves to a stopper. */
export const listenTo = async (connectionString, channel, onPayload) => {
  let client;
  let retry;
  const connect = async () => {
    const attempt = new pg.Client({ connectionString, ...PATIENCE });
    client = attempt;
    attempt.on('notification', ({ payload }) => onPayload(payload));
    attempt.on('error', () => attempt.end());
    attempt.once('end', () => {
      if (client === attempt) retry = setTimeout(connect, RELISTEN_MS);
    });
    await attempt
      .connect()
      .then(() => attempt.query(`LISTEN ${channel}`))
      .catch(() => attempt.end());
  };
  await connect();

  return () => {
    const last = client;
    client = null;
    clearTimeout(retry);
    return last.end();
  };
};
