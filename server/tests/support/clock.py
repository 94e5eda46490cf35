from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts at the real time, like PostgreSQL's column defaults, and moves only when told to."""

    def __init__(self):
        self.now = datetime.now(UTC)

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
