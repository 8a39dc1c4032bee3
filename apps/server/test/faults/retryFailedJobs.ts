/** Runs the jobs that have attempts left, without waiting for their backoff. */
export async function retryFailedJobs(server) {
  await server.runSql(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await server.runQueuedJobs();
}
