from byway.worker import create_worker


async def test_worker_schedules_every_sweep(resources):
    runs_per_hour_by_name = {
        job.name.rpartition(":")[2]: len(job.minute) for job in create_worker(resources).cron_jobs
    }

    assert runs_per_hour_by_name == {
        "finish_overdue_tours": 60,
        "refresh_popularity_scores": 6,
        "delete_expired_credentials": 1,
        "delete_expired_photos": 1,
        "purge_deleted_users": 1,
    }
