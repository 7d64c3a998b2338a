from datetime import UTC, datetime, timedelta
from inspect import isawaitable

# Without a limit, advancing four days would run a job of every minute 5,760 times.
MAX_RUNS_PER_JOB = 24


class FakeClock:
    """Starts at the system time and moves only when told to."""

    def __init__(self):
        self.time = datetime.now(UTC)

    def get_time(self):
        return self.time

    def advance(self, **duration):
        """Moves the clock by timedelta(**duration) and runs no scheduled job."""
        self.time += timedelta(**duration)


async def advance_time_and_run_jobs(context, duration):
    """Moves the clock by `duration`, stopping at each job of the paused scheduler to run it."""
    clock, scheduler = context.clock, context.scheduler
    end_time = clock.time + duration
    await context.background_tasks.wait_until_idle()
    while (jobs := scheduler.get_jobs()) and jobs[0].next_run_time <= end_time:
        job = jobs[0]
        clock.time = max(clock.time, job.next_run_time)
        if next_run_time := job.trigger.get_next_fire_time(job.next_run_time, clock.time):
            job.modify(next_run_time=max(next_run_time, clock.time + duration / MAX_RUNS_PER_JOB))
        else:
            job.remove()
        if isawaitable(result := job.func(*job.args, **job.kwargs)):
            await result
        await context.background_tasks.wait_until_idle()
    clock.time = end_time
